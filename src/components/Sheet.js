import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { CoverableView, useIsSheetCovered } from './SheetProvider';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['88%'];

export const IsInSheetContext = createContext(false);

// Screen readers would stop on the library's backdrop, background and handle, none of which they can operate.
const UNLABELLED_PROPS = { accessible: false, accessibilityLabel: null, accessibilityRole: null };

function SheetBackdrop({ style, ...props }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNLABELLED_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/** A sheet is drawn above the navigator, so it would cover a screen that a notification or a link opens. */
function useScreenBlur(isEnabled, onBlur) {
  // Undefined in a nested sheet, which unmounts with its parent.
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(
    () => (isEnabled ? navigation?.addListener('blur', () => handleBlur()) : undefined),
    [isEnabled, navigation],
  );
}

function useAndroidBackButton(isEnabled, onPress) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/**
 * A bottom sheet that fits its children and scrolls them. Children are mounted only while it is open.
 * With `isTall` it has a fixed height, and the children bring their own BottomSheetFlatList and padding.
 */
export function Sheet({ isVisible, onClose, title, isTall = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const isCovered = useIsSheetCovered(isVisible);
  useAndroidBackButton(isVisible, onClose);
  useScreenBlur(isVisible, onClose);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  function handleDismiss() {
    // Still presented means that a gesture closed the sheet, not the isVisible prop.
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const dialogProps = {
    role: 'dialog',
    'aria-label': title,
    'aria-modal': true,
    isCovered,
    onAccessibilityEscape: onClose,
  };
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...UNLABELLED_PROPS}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      enableDynamicSizing={!isTall}
      handleComponent={SheetHandle}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      stackBehavior="push"
      topInset={insets.top}
    >
      <IsInSheetContext value>
        {isTall ? (
          <CoverableView {...dialogProps} style={[styles.tall, { paddingBottom: insets.bottom }]}>
            {header}
            {children}
          </CoverableView>
        ) : (
          <SheetScrollView>
            <CoverableView {...dialogProps} style={{ paddingBottom: insets.bottom }}>
              {header}
              <View style={styles.content}>{children}</View>
            </CoverableView>
          </SheetScrollView>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.textSecondary,
    borderRadius: radii.pill,
    height: 4,
    marginVertical: 10,
    opacity: 0.5,
    width: 36,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  tall: { flex: 1 },
  content: { gap: spacing.lg, paddingBottom: spacing.xl, paddingHorizontal: spacing.lg },
}));
