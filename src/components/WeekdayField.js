import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { toggleItem } from '../utils/toggleItem';
import { WEEKDAY_NAMES } from '../utils/weekdays';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Chooses a weekday or, if `value` is an array, several. */
export function WeekdayField({ label, value, onChange, hint, error, isWeekdayDisabled = () => false }) {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  const selectedWeekdays = isMultiple ? value : [value];

  return (
    <Field label={label} hint={hint} error={error}>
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
              onPress={() => onChange(isMultiple ? toggleItem(value, weekday) : weekday)}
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

/** Binds the react-hook-form field `name`. */
export function ControlledWeekdayField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return <WeekdayField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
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
