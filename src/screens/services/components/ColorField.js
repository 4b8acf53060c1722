import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { Field } from '../../../components/Field';
import { Touchable } from '../../../components/Touchable';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';
import { hues, MIN_TOUCH_SIZE } from '../../../theme/tokens';

/** On a narrower screen the hues form two equal rows. */
const MIN_WIDTH_FOR_ONE_ROW = 375;

/** Binds the react-hook-form field `name` to one of the theme's hues. */
export function ColorField({ control, name, label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ONE_ROW;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={[styles.group, isNarrow && styles.twoRows]}>
        {Object.entries(hues).map(([hueName, hue]) => (
          <Touchable
            key={hueName}
            role="radio"
            aria-label={hueName}
            aria-checked={hue === field.value}
            onPress={() => field.onChange(hue)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: hue }]}>
              {hue === field.value && <Check size={18} strokeWidth={3} color={colors.onAccent} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ radii }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  twoRows: { width: (Object.keys(hues).length / 2) * MIN_TOUCH_SIZE },
  target: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
  swatch: { alignItems: 'center', borderRadius: radii.pill, height: 36, justifyContent: 'center', width: 36 },
}));
