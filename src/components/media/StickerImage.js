import { Image } from 'expo-image';
import { useReducedMotion } from 'react-native-reanimated';

export const STICKER_SIZE = 140;

/** `url` is the gifUrl of a message. */
export function StickerImage({ url, size = STICKER_SIZE, label = 'Sticker', style }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      accessible={Boolean(label)}
      accessibilityLabel={label}
      source={{ uri: url }}
      recyclingKey={url}
      autoplay={!isMotionReduced}
      contentFit="contain"
      style={[{ height: size, width: size }, style]}
    />
  );
}
