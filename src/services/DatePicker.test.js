import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '../components/DateTimeField';
import { renderScreen } from '../testing/renderScreen';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="ios-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const isAndroid = Platform.OS === 'android';
/** 9:30 on 15 January in the workspace's zone. */
const INITIAL_INSTANT = '2027-01-15T01:30:00Z';

function getNativeProps() {
  return isAndroid ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByTestId('ios-picker').props;
}

async function openPicker(fieldName) {
  const onChange = jest.fn();
  const Subject = () => <DateTimeField label="Start" value={INITIAL_INSTANT} onChange={onChange} />;
  const { user } = await renderScreen(Subject, { services: { DatePicker } });
  await user.press(await screen.findByRole('button', { name: fieldName }));

  async function confirmDate(deviceDate) {
    await act(async () => getNativeProps().onValueChange({}, deviceDate));
    if (!isAndroid) {
      await user.press(screen.getByRole('button', { name: 'Done' }));
    }
  }

  function cancelPicker() {
    return isAndroid
      ? act(async () => getNativeProps().onDismiss())
      : user.press(screen.getByRole('button', { name: 'Cancel' }));
  }

  return { onChange, confirmDate, cancelPicker };
}

test("opens at the workspace's wall-clock time, not the device's", async () => {
  await openPicker(/^Start time/);

  expect(getNativeProps().value).toEqual(new Date(2001, 0, 1, 9, 30));
});

test("reads the picked time in the workspace's zone", async () => {
  const { onChange, confirmDate } = await openPicker(/^Start time/);

  await confirmDate(new Date(2001, 0, 1, 18, 15));

  expect(onChange).toHaveBeenCalledWith('2027-01-15T10:15:00.000Z');
});

test('keeps the time when a date is picked', async () => {
  const { onChange, confirmDate } = await openPicker(/^Start date/);

  await confirmDate(new Date(2027, 1, 3, 12));

  expect(onChange).toHaveBeenCalledWith('2027-02-03T01:30:00.000Z');
});

test('keeps the value when the picker is cancelled', async () => {
  const { onChange, cancelPicker } = await openPicker(/^Start date/);

  await cancelPicker();

  expect(onChange).not.toHaveBeenCalled();
});
