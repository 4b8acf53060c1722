import { openAuthSessionAsync } from 'expo-web-browser';
import { openAuthSession } from './authSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test.each([
  [{ type: 'success', url: 'foyer://meta-login?code=1' }, 'foyer://meta-login?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('maps the browser result %j to %j', async (result, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(result);

  expect(await openAuthSession('https://meta.example/dialog', 'foyer://meta-login')).toBe(expectedUrl);
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith('https://meta.example/dialog', 'foyer://meta-login');
});
