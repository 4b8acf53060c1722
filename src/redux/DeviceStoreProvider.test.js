import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { renderInProviders } from '../testing/renderScreen';

test('checks connectivity on return to the foreground', async () => {
  await renderInProviders(<View testID="content" />);
  await screen.findByTestId('content');

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
