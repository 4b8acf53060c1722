/** Use `accent` for fills and `accentText` for text and icons. */
export const palettes = {
  dark: {
    background: '#020406',
    surface: '#12161D',
    surfaceRaised: '#1E2531',
    border: '#232A34',
    tabBar: '#132234',
    text: '#F8FAFC',
    textSecondary: '#9BA9BB',
    accent: '#17CBE8',
    onAccent: '#03141E',
    accentText: '#17CBE8',
    accentSurface: '#0C2A34',
    danger: '#FF6B7A',
    dangerSurface: '#2E1218',
    warning: '#F5B84A',
    warningSurface: '#2A2110',
    success: '#4DCE63',
    successSurface: '#0D2318',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    onBrand: '#FFFFFF',
    accentGlow: 'rgba(23, 203, 232, 0.25)',
  },
  light: {
    background: '#F4F8FA',
    surface: '#FFFFFF',
    surfaceRaised: '#E7EEF3',
    border: '#DBE4EB',
    tabBar: '#FFFFFF',
    text: '#0A1620',
    textSecondary: '#526274',
    accent: '#17CBE8',
    onAccent: '#03141E',
    accentText: '#056D82',
    accentSurface: '#D9F5FA',
    danger: '#BE2235',
    dangerSurface: '#FDE8EB',
    warning: '#855400',
    warningSurface: '#FFF3D9',
    success: '#15702F',
    successSurface: '#E1F6E6',
    backdrop: 'rgba(10, 22, 32, 0.4)',
    onBrand: '#FFFFFF',
    accentGlow: 'rgba(23, 203, 232, 0.3)',
  },
};

export const platformColors = { whatsapp: '#25D366', instagram: '#E1306C', messenger: '#0866FF' };

/** The colors of services, avatars and icon tiles. Pass one to `theme.getTint`. */
export const hues = {
  cyan: '#17CBE8',
  violet: '#9B8AFB',
  amber: '#F5A524',
  green: '#4DCE63',
  pink: '#F472B6',
  blue: '#5B9DFF',
  coral: '#FB7D5B',
  teal: '#2DD4BF',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { small: 10, input: 16, card: 18, bubble: 20, sheet: 26, pill: 999 };

export const MAX_FONT_SCALE = 2;

/** Titles scale less, so that a long word still fits on a line. */
export const typography = {
  largeTitle: { fontSize: 28, lineHeight: 34, weight: 800, letterSpacing: -0.6, maxFontScale: 1.5 },
  title: { fontSize: 20, lineHeight: 26, weight: 700, letterSpacing: -0.2, maxFontScale: 1.7 },
  headline: { fontSize: 16, lineHeight: 22, weight: 600 },
  body: { fontSize: 15, lineHeight: 21, weight: 400 },
  label: { fontSize: 13, lineHeight: 18, weight: 600 },
  footnote: { fontSize: 13, lineHeight: 18, weight: 400 },
  caption: { fontSize: 12, lineHeight: 16, weight: 500 },
};

export const MIN_TOUCH_SIZE = 44;

/** The room above the keyboard for the focused field's error and the next control. */
export const KEYBOARD_CLEARANCE = 96;
