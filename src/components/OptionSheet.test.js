import { screen } from '@testing-library/react-native';
import { renderScreen } from '../testing/renderScreen';
import { OptionSheet } from './OptionSheet';

test('lists the selected option first in a searchable list', async () => {
  const options = ['Accra', 'Lisbon', 'Singapore'].map((label) => ({ value: label, label }));

  await renderScreen(() => (
    <OptionSheet isVisible title="Time zone" options={options} selectedValue="Singapore" searchPlaceholder="Search" />
  ));

  expect((await screen.findAllByRole('radio'))[0]).toHaveTextContent('Singapore');
});
