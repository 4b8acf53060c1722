import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { hues } from '../theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row that starts with an `icon` tile in `hue`, or a `leading` element. It is pressable if it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  icon,
  hue,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isDestructive = false,
  subtitleLineCount = 2,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Large text needs more lines for the same words.
  const lineFactor = Math.max(1, Math.round(useWindowDimensions().fontScale));
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} hue={isDestructive ? hues.coral : hue} /> : leading}
      <View style={styles.text}>
        <Text weight={600} color={isDestructive ? 'danger' : 'text'} numberOfLines={2 * lineFactor} style={styles.line}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="footnote"
            color="textSecondary"
            numberOfLines={subtitleLineCount * lineFactor}
            style={styles.line}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </Container>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  // Keeps a right-to-left name beside its avatar.
  line: { textAlign: 'left' },
}));
