import { LinearGradient } from 'expo-linear-gradient';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { mixColors } from '../theme/themes';

/** The large icon tile at the top of an empty state or a sign-in screen. */
export function HeroIcon({ icon: Icon, tone = 'accent' }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];
  return (
    <LinearGradient
      colors={[background, mixColors(foreground, background, 0.06)]}
      style={[styles.tile, { borderColor: mixColors(foreground, background, 0.25) }]}
    >
      <Icon size={42} color={foreground} />
    </LinearGradient>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: {
    alignItems: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    height: 92,
    justifyContent: 'center',
    width: 92,
  },
}));
