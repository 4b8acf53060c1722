import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { hues } from '../theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row that starts with an `icon` tile in `hue`, or a `leading` element. It is pressable if it has `onPress`.
 * `isFullWidth` aligns a row that is outside a Card with the margins of the screen or sheet.
 * With large text it omits the tile, allows twice the lines, and moves a wide `trailing` element below the text.
 */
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
  isFullWidth = false,
  subtitleLineCount = 2,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const lineFactor = isLargeText ? 2 : 1;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, isFullWidth && styles.fullWidth, style]} {...props}>
      {icon ? !isLargeText && <IconTile icon={icon} hue={isDestructive ? hues.coral : hue} /> : leading}
      <View style={[styles.body, isLargeText && styles.wrapping]}>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <Text
            weight={600}
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={2 * lineFactor}
            style={styles.line}
          >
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
      </View>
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
  fullWidth: { paddingHorizontal: spacing.lg },
  body: { alignItems: 'center', columnGap: spacing.md, flex: 1, flexDirection: 'row', rowGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  text: { flexBasis: 0, flexGrow: 1, flexShrink: 1, gap: 1 },
  largeText: { flexBasis: 180 },
  // Keeps a right-to-left name beside its avatar.
  line: { textAlign: 'left' },
}));
