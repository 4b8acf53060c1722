import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** What a message refers to: another message, a story or an advertisement. `color` is the surrounding text color. */
export function Quote({ title, text, color = 'text', style, ...pressProps }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const Container = pressProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.quote, style]} {...pressProps}>
      <View style={[styles.tint, { backgroundColor }]} />
      <View style={[styles.bar, { backgroundColor }]} />
      <Text variant="label" weight={700} color={color} numberOfLines={1}>
        {title}
      </Text>
      {text ? (
        <Text variant="footnote" color={color} numberOfLines={2}>
          {text}
        </Text>
      ) : null}
    </Container>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  quote: {
    borderRadius: radii.small,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
  tint: { inset: 0, opacity: 0.1, position: 'absolute' },
  bar: { bottom: 0, left: 0, opacity: 0.4, position: 'absolute', top: 0, width: 3 },
}));
