import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Touchable } from '../Touchable';

/** A small cross with a full-size target, in the top right corner of its parent. */
export function RemoveButton({ label, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        <X size={12} strokeWidth={3} color={colors.background} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  target: {
    alignItems: 'flex-end',
    height: MIN_TOUCH_SIZE,
    position: 'absolute',
    right: 0,
    top: 0,
    width: MIN_TOUCH_SIZE,
  },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
}));
