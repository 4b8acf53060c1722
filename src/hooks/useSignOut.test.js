import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { messageQueued } from '../redux/slices/outbox';
import { renderInProviders } from '../testing/renderScreen';
import { useSignOut } from './useSignOut';

const OTHER_OUTBOX_KEY = 'workspace.user-owner.workspace-2.persist:outbox';

function Controls() {
  const dispatch = useDispatch();
  return (
    <>
      <Button label="Queue" onPress={() => dispatch(messageQueued({ id: 'a', threadId: 'thread-1' }))} />
      <Button label="Leave" onPress={useSignOut()} />
    </>
  );
}

async function renderAndPress(...names) {
  await AsyncStorage.setItem(OTHER_OUTBOX_KEY, JSON.stringify({ entries: JSON.stringify([{ id: 'b' }]) }));
  const context = await renderInProviders(<Controls />);
  for (const name of names) {
    await context.user.press(await screen.findByRole('button', { name }));
  }
  return context;
}

test('counts the unsent messages of every workspace on the device', async () => {
  await renderAndPress('Queue', 'Leave');

  expect(await screen.findByText(/^2 messages have not been sent yet/)).toBeOnTheScreen();
});

test('keeps unsent messages when the user cancels', async () => {
  const { services } = await renderAndPress('Leave', 'Cancel');

  expect(await AsyncStorage.getItem(OTHER_OUTBOX_KEY)).not.toBeNull();
  expect(services.files.clearOutbox).not.toHaveBeenCalled();
});

test('removes the outbox and its files', async () => {
  const { services } = await renderAndPress('Leave', 'Delete and sign out');

  await waitFor(() => expect(services.files.clearOutbox).toHaveBeenCalled());
  expect(await AsyncStorage.getItem(OTHER_OUTBOX_KEY)).toBeNull();
});

test('warns after signing out if the stored data cannot be erased', async () => {
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('disk I/O error'));

  await renderAndPress('Leave', 'Delete and sign out');

  expect(await screen.findByText(/^Signed out, but/)).toBeOnTheScreen();
});

test('warns of unsent messages if the stored outboxes cannot be read', async () => {
  const { user } = await renderAndPress();
  const button = await screen.findByRole('button', { name: 'Leave' });
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('disk I/O error'));

  await user.press(button);

  expect(await screen.findByText(/^Signing out deletes unsent messages/)).toBeOnTheScreen();
});
