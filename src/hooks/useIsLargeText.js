import { useWindowDimensions } from 'react-native';

/** iOS's accessibility sizes and Android's sizes from 150% are above this scale. */
const MAX_REGULAR_FONT_SCALE = 1.4;

/** True when the phone's text size is so large that a layout must drop decoration or stack its parts. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
