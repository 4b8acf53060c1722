import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { fontFamilies } from '../theme/fonts';
import { typography } from '../theme/tokens';

/** `variant` is a key of the typography tokens, `color` a key of the palette, and `weight` 400 to 800. */
export function Text({ variant = 'body', color = 'text', weight, isCentered, style, ...props }) {
  const { colors } = useTheme();
  const { weight: variantWeight, ...metrics } = typography[variant];
  const textStyle = { ...metrics, fontFamily: fontFamilies[weight ?? variantWeight], color: colors[color] };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[textStyle, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
