import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

export function FakeDatePicker({ value, onSelect }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onSelect} />;
}

/** Opens the DateField or TimeField with `label` and selects the wall-clock `value`. */
export async function pickValue(user, label, value) {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${label}:`) }));
  fireEvent.changeText(screen.getByLabelText('Picker value'), value);
}
