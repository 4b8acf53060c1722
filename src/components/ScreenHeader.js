import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { BarTextScale, Text } from './Text';

export function BackButton() {
  const navigation = useNavigation();
  return navigation.canGoBack() ? (
    <IconButton icon={ChevronLeft} label="Back" size={26} onPress={() => navigation.goBack()} />
  ) : null;
}

/** The header of a pushed screen, with the offline banner. It ends with `action` (Button props) or `trailing`. */
export function ScreenHeader({ title, action, trailing, offlineMessage }) {
  const styles = useStyles();
  // The start is as wide as the end, which centers the title, unless the title needs the room.
  const [endWidth, setEndWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <BarTextScale>
      <View style={styles.header}>
        <View style={[styles.start, { maxWidth: endWidth }]}>
          <BackButton />
        </View>
        <View style={styles.center}>
          {title ? (
            <Text role="heading" variant="headline" weight={700} numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.end} onLayout={({ nativeEvent }) => setEndWidth(nativeEvent.layout.width)}>
          {action && <Button variant="link" style={styles.action} {...action} />}
          {trailing}
        </View>
      </View>
      <OfflineBanner message={offlineMessage} />
    </BarTextScale>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: 56, paddingHorizontal: spacing.xs },
  start: { flexGrow: 1000, width: MIN_TOUCH_SIZE },
  center: { alignItems: 'center', flexGrow: 1, flexShrink: 1 },
  end: { alignItems: 'center', flexDirection: 'row', justifyContent: 'flex-end', minWidth: MIN_TOUCH_SIZE },
  title: { fontSize: 17, maxWidth: '100%' },
  action: { marginRight: spacing.sm },
}));
