import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { toggleItem } from '../../../utils/toggleItem';
import { WEEKDAY_NAMES } from '../blocks';

/** Binds the react-hook-form field `name` to a weekday or, if its value is an array, to several. */
export function WeekdayField({ control, name, label, hint, isWeekdayDisabled = () => false }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedWeekdays = isMultiple ? field.value : [field.value];

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.row}>
        {WEEKDAY_NAMES.map((weekdayName, weekday) => {
          const isSelected = selectedWeekdays.includes(weekday) && !isWeekdayDisabled(weekday);
          return (
            <Touchable
              key={weekdayName}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-label={weekdayName}
              aria-checked={isSelected}
              disabled={isWeekdayDisabled(weekday)}
              onPress={() => field.onChange(isMultiple ? toggleItem(field.value, weekday) : weekday)}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text variant="label" color={isSelected ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
                  {weekdayName.slice(0, 3)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // On a narrow screen the row extends into the side margins, so that each day keeps a full-size target.
  row: { alignSelf: 'center', flexDirection: 'row', minWidth: WEEKDAY_NAMES.length * MIN_TOUCH_SIZE, width: '100%' },
  target: { flex: 1, paddingHorizontal: spacing.xs / 2 },
  day: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
