import { getStateFromPath } from '@react-navigation/native';
import { linking } from './workspaceScreens';

test('a link opens its screen above the tabs', () => {
  const { routes } = getStateFromPath('conversations/conversation-1', linking.config);

  expect(routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Conversation', params: { conversationId: 'conversation-1' } },
  ]);
});

test('the Meta login redirect, which Android also delivers as a link, opens no screen', () => {
  expect(getStateFromPath('meta-login?code=code&state=state', linking.config)).toBeUndefined();
});
