import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { BellButton } from './BellButton';
import { OfflineBanner } from './OfflineBanner';
import { BarTextScale, Text } from './Text';

/** The large header of a tab, with the bell and the offline banner. `children` are controls beside the bell. */
export function TabHeader({ title, subtitle, children }) {
  const styles = useStyles();
  return (
    <BarTextScale>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="largeTitle" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" weight={500} color="accentText" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
        <BellButton />
      </View>
      <OfflineBanner style={styles.banner} />
    </BarTextScale>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  banner: { marginBottom: spacing.sm },
  titles: { flex: 1 },
}));
