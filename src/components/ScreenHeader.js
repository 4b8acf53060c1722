import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

export function BackButton() {
  const navigation = useNavigation();
  return navigation.canGoBack() ? (
    <IconButton icon={ChevronLeft} label="Back" size={26} onPress={() => navigation.goBack()} />
  ) : null;
}

/** The header of a pushed screen, with the offline banner. It ends with `action` (Button props) or `trailing`. */
export function ScreenHeader({ title, action, trailing, offlineMessage }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <View style={styles.side}>
          <BackButton />
        </View>
        {title ? (
          <Text
            role="heading"
            variant="headline"
            weight={700}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        <View style={[styles.side, styles.end]}>
          {action && <Button variant="link" style={styles.action} {...action} />}
          {trailing}
        </View>
      </View>
      <OfflineBanner message={offlineMessage} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: 56, paddingHorizontal: spacing.xs },
  side: { alignItems: 'center', flexBasis: 76, flexDirection: 'row', flexGrow: 1 },
  end: { flexBasis: 'auto', justifyContent: 'flex-end', minWidth: 76 },
  title: { flexShrink: 1, fontSize: 17 },
  action: { marginRight: spacing.sm },
}));
