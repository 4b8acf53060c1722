import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { selectHue } from '../theme/themes';
import { getInitials } from '../utils/text';
import { PlatformIcon } from './PlatformIcon';
import { Text } from './Text';

/** Initials in a color derived from `name`, or a gray icon, and an optional `platform` badge. Screen readers skip it. */
export function Avatar({ name, size = 40, platform }) {
  const styles = useStyles();
  const { getTint, tones } = useTheme();
  const initials = getInitials(name);
  const { background, foreground } = initials ? getTint(selectHue(name)) : tones.neutral;
  const fontSize = Math.max(10, Math.round(size * 0.35));
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: background, height: size, width: size }]}>
      {initials ? (
        <Text
          weight={700}
          allowFontScaling={false}
          style={{ color: foreground, fontSize, lineHeight: fontSize * 1.25 }}
        >
          {initials}
        </Text>
      ) : (
        <UserRound size={size * 0.45} color={foreground} />
      )}
      {platform && (
        <View style={styles.badge}>
          <PlatformIcon platform={platform} size={Math.max(16, Math.round(size * 0.35))} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  circle: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
  badge: {
    backgroundColor: colors.background,
    borderRadius: radii.pill,
    bottom: -3,
    padding: 2,
    position: 'absolute',
    right: -3,
  },
}));
