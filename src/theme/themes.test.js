import { themes } from './themes';
import { hues } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ background, foreground }) {
  const luminances = [background, foreground].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(['light', 'dark'])('every tint and tone of the %s theme has a contrast ratio of 4.5', (scheme) => {
  const theme = themes[scheme];

  const ratios = [...Object.values(hues).map(theme.getTint), ...Object.values(theme.tones)].map(getContrastRatio);

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
