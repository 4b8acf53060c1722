import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Button } from '../components/Button';
import { useGetConversationQuery } from '../redux/api/conversationsApi';
import { useGetCustomerQuery } from '../redux/api/generated/endpoints';
import { createConversation } from '../testing/conversations';
import { createCustomer } from '../testing/customers';
import { emitSocketConnect } from '../testing/fakeSocket';
import { InboxSync } from '../testing/renderInbox';
import { advanceTime, renderScreen } from '../testing/renderScreen';

const PERSIST_DURATION_MS = 5000;
const CHANGES = {
  timestamp: '2027-01-12T02:00:00Z',
  reset: false,
  deletedCustomerCount: 3,
  conversations: [],
  messages: [],
};

function QueryScreen({ navigation }) {
  useGetCustomerQuery({ customerId: 'customer-1' });
  useGetConversationQuery({ conversationId: 'conversation-1' });
  return <Button label="Back" onPress={() => navigation.goBack()} />;
}

/** Caches a customer and a conversation, leaves their screen, reconnects with `changes`, and returns all storage. */
async function readStorageAfterSync(changes) {
  const { api, user } = await renderScreen(QueryScreen, {
    background: <InboxSync />,
    responses: {
      'GET /customers/customer-1': createCustomer({ notes: 'Knee injury' }),
      'GET /conversations/conversation-1': createConversation({ id: 'conversation-1', displayName: 'Sofia Reyes' }),
      'GET /sync': CHANGES,
    },
  });
  await emitSocketConnect();
  await advanceTime(PERSIST_DURATION_MS);
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(PERSIST_DURATION_MS);

  api.responses['GET /sync'] = { ...CHANGES, ...changes };
  await emitSocketConnect();
  await advanceTime(PERSIST_DURATION_MS);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('keeps the stored customers and conversations while nobody is deleted', async () => {
  const storedText = await readStorageAfterSync({ reset: true });

  expect(storedText).toContain('Knee injury');
  expect(storedText).toContain('Sofia Reyes');
});

test('erases the stored customers after a deletion that the app missed', async () => {
  expect(await readStorageAfterSync({ deletedCustomerCount: 4 })).not.toContain('Knee injury');
});

test('also erases the stored conversations if their changes are omitted', async () => {
  expect(await readStorageAfterSync({ deletedCustomerCount: 4, reset: true })).not.toContain('Sofia Reyes');
});
