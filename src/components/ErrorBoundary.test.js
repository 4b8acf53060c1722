import { screen } from '@testing-library/react-native';
import { renderInProviders } from '../testing/renderScreen';
import { Text } from './Text';

test('reloads the app after a render error', async () => {
  console.error.mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => renderContent();
  const { user } = await renderInProviders(<Content />);
  const reloadButton = await screen.findByRole('button', { name: 'Reload' });
  console.error.mockClear();
  renderContent.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(reloadButton);

  expect(await screen.findByText('Recovered')).toBeVisible();
});
