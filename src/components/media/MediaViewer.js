import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { AccessibilityInfo, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, spacing } from '../../theme/tokens';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { AttachmentImage } from './AttachmentImage';
import { VideoPlayer } from './VideoPlayer';
import { ZoomView } from './ZoomView';
import { getFileKey } from './gridLayout';
import { useShareAttachment } from './useShareAttachment';

/** Shows the images and videos of a message full screen, on black in both themes. */
export function MediaViewer({ items, initialIndex, onClose }) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  // A toast would appear behind the modal.
  const [errorMessage, setErrorMessage] = useState(null);
  const { shareAttachment, isSharing } = useShareAttachment(setErrorMessage);
  const item = items[index];
  const formatPosition = (itemIndex) => `${itemIndex + 1} of ${items.length}`;

  function moveBy(offset) {
    setErrorMessage(null);
    const nextIndex = Math.min(Math.max(index + offset, 0), items.length - 1);
    setIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(nextIndex));
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingBottom: insets.bottom, paddingTop: insets.top }]}
      >
        <View style={styles.bar}>
          <IconButton icon={X} label="Close viewer" color="onBrand" onPress={onClose} />
          <Text role="heading" weight={600} color="onBrand" numberOfLines={1} isCentered style={styles.fill}>
            {item.name}
          </Text>
          <IconButton
            icon={Share}
            label="Share or save"
            color="onBrand"
            disabled={isSharing}
            onPress={() => shareAttachment(item)}
          />
        </View>
        <Banner message={errorMessage} isFullWidth />
        <View key={getFileKey(item)} style={styles.content}>
          {item.kind === 'video' ? (
            <VideoPlayer attachment={item} onError={setErrorMessage} />
          ) : (
            <ZoomView onSwipe={moveBy} onDismiss={onClose}>
              {item.thumbnailUrl ? (
                <AttachmentImage attachment={item} urlField="thumbnailUrl" contentFit="contain" />
              ) : null}
              <AttachmentImage attachment={item} contentFit="contain" />
            </ZoomView>
          )}
        </View>
        {items.length > 1 && (
          <View style={[styles.bar, styles.pager]}>
            <IconButton
              icon={ChevronLeft}
              label="Previous"
              color="onBrand"
              disabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <Text variant="label" color="onBrand">
              {formatPosition(index)}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next"
              color="onBrand"
              disabled={index === items.length - 1}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: palettes.dark.background, flex: 1 },
  bar: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  pager: { gap: spacing.xxl, justifyContent: 'center' },
  fill: { flex: 1 },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
