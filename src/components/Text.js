import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { fontFamilies } from '../theme/fonts';
import { MAX_FONT_SCALE, typography } from '../theme/tokens';

const MAX_BAR_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size of `children`, for a bar that does not scroll and would leave no room for the content. */
export function BarTextScale({ children }) {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** `variant` is a key of the typography tokens, `color` a key of the palette, and `weight` 400 to 800. */
export function Text({ variant = 'body', color = 'text', weight, isCentered, style, ...props }) {
  const { colors } = useTheme();
  const { weight: variantWeight, maxFontScale = MAX_FONT_SCALE, ...metrics } = typography[variant];
  const textStyle = { ...metrics, fontFamily: fontFamilies[weight ?? variantWeight], color: colors[color] };
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, use(MaxFontScaleContext))}
      style={[textStyle, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
