import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { PickerPanel } from '../components/PickerPanel';
import { useTheme } from '../theme/ThemeProvider';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** iOS takes the 24-hour clock and the first weekday from a locale. */
const IOS_LOCALE = 'en-GB';

/** The native pickers take a Date in the device's zone. Noon and 2001-01-01 avoid that zone's clock changes. */
function toDeviceDate(mode, value) {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2001-01-01T${value}`);
}

function AndroidPicker({ mode, initialDate, minimumDate, onSelectDate, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      minimumDate,
      is24Hour: true,
      onValueChange: (_event, date) => onSelectDate(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  // The library's component opens the dialog again on each render, which resets the selection.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosPicker({ mode, title, initialDate, minimumDate, onSelectDate, onCancel }) {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <PickerPanel title={title} onCancel={onCancel} onDone={() => onSelectDate(date)}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        minimumDate={minimumDate}
        locale={IOS_LOCALE}
        accentColor={colors.accentText}
        themeVariant={scheme}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </PickerPanel>
  );
}

/**
 * The system's picker, open while mounted. `mode` is date or time. `value`, `minimumDate` and the argument of
 * `onSelect` are wall-clock strings, so the device's time zone never affects the result.
 */
export function DatePicker({ mode, title, value, minimumDate, onSelect, onCancel }) {
  const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
  return (
    <Picker
      mode={mode}
      title={title}
      initialDate={toDeviceDate(mode, value)}
      minimumDate={minimumDate && toDeviceDate('date', minimumDate)}
      onSelectDate={(date) => onSelect(format(date, VALUE_PATTERNS[mode]))}
      onCancel={onCancel}
    />
  );
}
