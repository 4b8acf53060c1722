import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import { linking } from './workspaceScreens';

test('returns the launch URL only once', async () => {
  Linking.getInitialURL.mockResolvedValue('foyer://sessions/session-1');

  const urls = [await linking.getInitialURL(), await linking.getInitialURL()];

  expect(urls).toEqual(['foyer://sessions/session-1', null]);
});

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
