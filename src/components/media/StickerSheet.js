import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useListStickersQuery } from '../../redux/api/generated/endpoints';
import { createStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { QueryContent } from '../QueryContent';
import { Sheet } from '../Sheet';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Touchable } from '../Touchable';
import { RemoveButton } from './RemoveButton';
import { StickerImage } from './StickerImage';
import { useStickerEditing } from './useStickerEditing';

const COLUMN_COUNT = 3;
const TILE_RADIUS = 18;
const SKELETON_TILE_COUNT = 9;

function useTileSize() {
  return Math.floor((useWindowDimensions().width - 2 * spacing.lg - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);
}

function StickerSkeleton() {
  const styles = useStyles();
  const size = useTileSize();
  return (
    <Skeleton style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width={size} height={size} radius={TILE_RADIUS} />
      ))}
    </Skeleton>
  );
}

function StickerGrid({ items, maxUploadBytes, onSelect }) {
  const styles = useStyles();
  const size = useTileSize();
  const { addSticker, removeSticker, isUploading, notice } = useStickerEditing({ maxUploadBytes });
  const [isEditing, setIsEditing] = useState(false);

  const renderSticker = ({ item: sticker }) => (
    <View>
      <Touchable aria-label={`${sticker.name} sticker`} onPress={() => onSelect(sticker.url)}>
        <StickerImage url={sticker.url} size={size} label="" style={sticker.id && styles.upload} />
      </Touchable>
      {isEditing && sticker.isRemovable && (
        <RemoveButton label={`Remove ${sticker.name}`} onPress={() => removeSticker(sticker)} />
      )}
    </View>
  );

  return (
    <>
      <View style={styles.actions}>
        <Button variant="link" icon={Plus} label="Add your own" isBusy={isUploading} onPress={addSticker} />
        {items.some((sticker) => sticker.isRemovable) && (
          <Button variant="link" label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
        )}
      </View>
      <Banner {...notice} style={styles.notice} />
      <BottomSheetFlatList
        data={items}
        keyExtractor={(sticker) => sticker.url}
        renderItem={renderSticker}
        numColumns={COLUMN_COUNT}
        windowSize={3}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.grid}
      />
    </>
  );
}

function StickerPicker({ onSelect }) {
  return (
    <QueryContent query={useListStickersQuery()} subject="stickers" skeleton={<StickerSkeleton />}>
      {(stickers) => <StickerGrid {...stickers} onSelect={onSelect} />}
    </QueryContent>
  );
}

/** `onSelect` receives the sticker's URL, which is the gifUrl of a message. */
export function StickerSheet({ isVisible, onClose, onSelect }) {
  function selectSticker(url) {
    onClose();
    onSelect(url);
  }
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Stickers" isTall>
      <StickerPicker onSelect={selectSticker} />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  notice: { marginHorizontal: spacing.lg },
  grid: { gap: spacing.sm, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  upload: { borderRadius: TILE_RADIUS },
  row: { gap: spacing.sm },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
}));
