import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps({ allowFontScaling = true, maxFontSizeMultiplier, ...props }, fontScale) {
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const metrics = { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
  return { ...props, style: [props.style, metrics] };
}

/**
 * Emulates a phone's text size setting, which React Native for Web lacks. As on iOS, `fontScale` multiplies fontSize
 * and lineHeight up to maxFontSizeMultiplier, and useWindowDimensions reports it. Call it before the first render.
 */
export function emulateFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
