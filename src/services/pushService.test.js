import * as Notifications from 'expo-notifications';
import { pushService } from './pushService';

jest.mock('./secureStorage', () => ({ secureStorage: require('@react-native-async-storage/async-storage') }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { targetType: 'session', targetId: 'session-1' };
const createAlert = (title, offsetMs) => ({
  ...TARGET,
  title,
  text: '',
  alertAt: new Date(Date.now() + offsetMs).toISOString(),
});

function recordScheduledTitles() {
  const titles = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ content }) => titles.push(content.title));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => titles.splice(0));
  return titles;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['iOS', 'undetermined'],
  ['Android', 'denied'],
])('asks for permission the first time, when %s reports the status "%s"', async (_platform, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await pushService.register()).toBe(true);
});

test('does not ask again after a denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  await pushService.register();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['register', 'setNotificationChannelAsync', false],
  ['isPermitted', 'getPermissionsAsync', false],
  ['scheduleAlerts', 'cancelAllScheduledNotificationsAsync', undefined],
])('%s resolves when %s fails', async (methodName, nativeName, expectedResult) => {
  console.warn.mockImplementationOnce(() => {});
  Notifications[nativeName].mockRejectedValueOnce(new Error('native failure'));

  const result = await pushService[methodName]([]);

  expect(result).toBe(expectedResult);
  console.warn.mockClear();
});

test('keeps the same device token', async () => {
  expect(await pushService.getDeviceToken()).toBe(await pushService.getDeviceToken());
});

test('schedules only alerts in the future', async () => {
  const titles = recordScheduledTitles();

  await pushService.scheduleAlerts([createAlert('past', -1000), createAlert('future', 60_000)]);

  expect(titles).toEqual(['future']);
});

test('the last of two overlapping replacements wins', async () => {
  const titles = recordScheduledTitles();

  await Promise.all([
    pushService.scheduleAlerts([createAlert('first', 60_000), createAlert('second', 60_000)]),
    pushService.scheduleAlerts([createAlert('third', 60_000)]),
  ]);

  expect(titles).toEqual(['third']);
});

test('reports the notification that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: TARGET } } },
  });
  const listener = jest.fn();

  pushService.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
});
