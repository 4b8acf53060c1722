import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';
import { Touchable } from '../Touchable';
import { MediaThumbnail } from './MediaThumbnail';
import { MediaViewer } from './MediaViewer';
import { getFileKey, getRowHeight, splitIntoRows } from './gridLayout';

const MAX_GRID_WIDTH = 264;
const WINDOW_WIDTH_SHARE = 0.64;

/** The images and videos of one message. Each opens full screen. */
export function MediaGrid({ items, onLongPress }) {
  const styles = useStyles();
  const width = Math.min(MAX_GRID_WIDTH, useWindowDimensions().width * WINDOW_WIDTH_SHARE);
  const [openIndex, setOpenIndex] = useState(null);
  const height = getRowHeight(items, width);

  return (
    <View style={[styles.grid, { minWidth: width }]}>
      {splitIntoRows(items).map((row) => (
        <View key={getFileKey(row[0])} style={[styles.row, { height }]}>
          {row.map((item) => (
            <Touchable
              key={getFileKey(item)}
              aria-label={`${item.kind === 'video' ? 'Play video' : 'View photo'} ${item.name}`}
              onPress={() => setOpenIndex(items.indexOf(item))}
              onLongPress={onLongPress}
              style={styles.tile}
            >
              <MediaThumbnail attachment={item} />
            </Touchable>
          ))}
        </View>
      ))}
      {openIndex !== null && <MediaViewer items={items} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  grid: { borderRadius: radii.bubble - 3, gap: 3, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 3 },
  tile: { flex: 1 },
}));
