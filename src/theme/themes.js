import { hues, palettes, radii, spacing } from './tokens';

function parseChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Blends two #RRGGBB colors; `ratio` is the share of `color`. */
export function mixColors(color, baseColor, ratio) {
  const baseChannels = parseChannels(baseColor);
  const channels = parseChannels(color).map((value, index) =>
    Math.round(value * ratio + baseChannels[index] * (1 - ratio)),
  );
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the same hue for the same `seed` on every device. */
export function selectHue(seed) {
  const values = Object.values(hues);
  const hash = [...seed].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 9973, 0);
  return values[hash % values.length];
}

function createTheme(scheme) {
  const colors = palettes[scheme];
  const isDark = scheme === 'dark';
  return {
    scheme,
    isDark,
    colors,
    spacing,
    radii,
    /** Returns a soft background in `hue` and a foreground that is legible on it. */
    getTint: (hue) => ({
      background: mixColors(hue, colors.surface, 0.22),
      foreground: mixColors(hue, colors.text, isDark ? 0.65 : 0.45),
    }),
    /** The background and foreground of each status tone. */
    tones: {
      accent: { background: colors.accentSurface, foreground: colors.accentText },
      danger: { background: colors.dangerSurface, foreground: colors.danger },
      neutral: { background: colors.surfaceRaised, foreground: colors.textSecondary },
      success: { background: colors.successSurface, foreground: colors.success },
      warning: { background: colors.warningSurface, foreground: colors.warning },
    },
  };
}

export const themes = { light: createTheme('light'), dark: createTheme('dark') };
