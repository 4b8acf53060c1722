import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWorkspace } from '../hooks/useWorkspace';
import { useServices } from '../services/ServicesContext';
import { spacing } from '../theme/tokens';
import { formatWallDate, formatWallTime, toInstant, toWallDate, toWallTime } from '../utils/wallClock';
import { Field } from './Field';
import { PickerField } from './PickerField';

/** At the default text size. The fields stack when they do not fit side by side. */
const DATE_WIDTH = 184;
const TIME_WIDTH = 112;

function WallClockField({ mode, label, value, onChange, minimumDate, ...fieldProps }) {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField label={label} onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={label}
          value={value}
          minimumDate={minimumDate}
          onSelect={handleSelect}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `value` and `minimumDate` are wall-clock dates: "2027-01-15". Other props go to PickerField. */
export function DateField({ value, ...props }) {
  return <WallClockField mode="date" icon={CalendarDays} value={value} valueText={formatWallDate(value)} {...props} />;
}

/** `value` is a wall-clock time: "09:30". Other props go to PickerField. */
export function TimeField({ value, ...props }) {
  return <WallClockField mode="time" value={value.slice(0, 5)} valueText={formatWallTime(value)} {...props} />;
}

/**
 * Edits the ISO instant `value` in the workspace's time zone, as the fields "<label> date" and "<label> time".
 * `minimumDate` is a wall-clock date.
 */
export function DateTimeField({ label, value, onChange, minimumDate, error, hint }) {
  const { timeZone } = useWorkspace();
  const { fontScale } = useWindowDimensions();
  const date = toWallDate(value, timeZone);
  const time = toWallTime(value, timeZone);
  return (
    <Field error={error} hint={hint}>
      <View style={styles.row}>
        <DateField
          label={`${label} date`}
          icon={null}
          value={date}
          minimumDate={minimumDate}
          onChange={(selectedDate) => onChange(toInstant(selectedDate, time, timeZone))}
          style={[styles.date, { flexBasis: DATE_WIDTH * fontScale }]}
        />
        <TimeField
          label={`${label} time`}
          value={time}
          onChange={(selectedTime) => onChange(toInstant(date, selectedTime, timeZone))}
          style={[styles.time, { flexBasis: TIME_WIDTH * fontScale }]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  date: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 1 },
});
