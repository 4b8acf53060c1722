import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';

/** By key of BLOCK_USES: the palette key of a block's content, and its icons. */
export const BLOCK_APPEARANCES = {
  booking: { color: 'accentText', icons: [CalendarCheck] },
  rostering: { color: 'textSecondary', icons: [Briefcase] },
  both: { color: 'onAccent', icons: [CalendarCheck, Briefcase] },
};

/** The fill and outline of a block, by key of BLOCK_USES. */
export const useBlockFillStyles = createStyles(({ colors }) => ({
  booking: { backgroundColor: colors.accentSurface, borderColor: colors.accentText },
  rostering: { backgroundColor: colors.surfaceRaised, borderColor: colors.textSecondary, borderStyle: 'dashed' },
  both: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

export function BlockSwatch({ use }) {
  const styles = useStyles();
  const fillStyles = useBlockFillStyles();
  const { colors } = useTheme();
  const { color, icons } = BLOCK_APPEARANCES[use];
  const Icon = icons.length > 1 ? Check : icons[0];
  return (
    <View style={[styles.swatch, fillStyles[use]]}>
      <Icon size={14} color={colors[color]} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  swatch: {
    alignItems: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
}));
