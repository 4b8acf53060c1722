import { screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import { useDeviceDispatch } from '../../redux/DeviceStoreProvider';
import { workspaceSelected } from '../../redux/slices/auth';
import { createFakePush } from '../../testing/fakeServices';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { renderScreen } from '../../testing/renderScreen';
import { createPage, createTeamResponses } from '../../testing/team';
import { NotificationsScreen } from './NotificationsScreen';
import { useNotificationSync } from './hooks/useNotificationSync';
import { usePushNotifications } from './hooks/usePushNotifications';

const NOTIFICATION = {
  id: 'notification-1',
  kind: 'message',
  targetType: 'conversation',
  targetId: 'target-1',
  title: 'Maya Tan',
  text: 'Hi',
  read: false,
  createdAt: '2027-01-12T02:39:00Z',
};
const ALERT = {
  sessionId: 'session-1',
  alertAt: '2027-01-12T03:30:00Z',
  title: 'Physio starts in 30 minutes',
  text: '12:00',
};

function Background() {
  useNotificationSync();
  usePushNotifications();
  const dispatch = useDeviceDispatch();
  return <Button label="Close workspace" onPress={() => dispatch(workspaceSelected(null))} />;
}

function renderFeed({ notification = NOTIFICATION, services, memberFields } = {}) {
  const responses = {
    'GET /me': { ...createTeamResponses('owner')['GET /me'], ...memberFields },
    'GET /notifications': createPage([notification]),
    'GET /notifications/unread-count': { count: 1 },
    'GET /session-alerts': createPage([ALERT]),
  };
  return renderScreen(NotificationsScreen, { background: <Background />, responses, services });
}

test.each([
  ['conversation', { name: 'Conversation', params: { conversationId: 'target-1' } }],
  ['form', { name: 'Form', params: { formId: 'target-1' } }],
  ['session', { name: 'Session', params: { sessionId: 'target-1' } }],
  ['teamChannel', { name: 'TeamChannel', params: { channelId: 'target-1' } }],
])('opens the %s of a notification', async (targetType, expected) => {
  const { navigations, user } = await renderFeed({ notification: { ...NOTIFICATION, targetType } });

  await user.press(await screen.findByRole('button', { name: 'Unread, Maya Tan, Hi, 2m' }));

  expect(navigations).toEqual([expected]);
});

test("replaces a conversation's entry when its next message arrives", async () => {
  await renderFeed();
  await screen.findByText('Hi');

  await emitSocketEvent('notification:new', { notification: { ...NOTIFICATION, text: 'Any slots Friday?' } });

  await screen.findByText('Any slots Friday?');
  expect(screen.getAllByText('Maya Tan')).toHaveLength(1);
});

test('shows the feed when the notification permission is denied', async () => {
  await renderFeed({ services: { push: createFakePush({ isGranted: false }) } });

  expect(await screen.findByText('Maya Tan')).toBeVisible();
});

test('schedules the session alerts on the device', async () => {
  const { services } = await renderFeed();

  await waitFor(() =>
    expect(services.push.scheduleAlerts).toHaveBeenLastCalledWith([
      expect.objectContaining({ alertAt: ALERT.alertAt, targetId: 'session-1' }),
    ]),
  );
});

test('cancels the scheduled alerts when the workspace closes', async () => {
  const { services, user } = await renderFeed();
  await waitFor(() => expect(services.push.scheduleAlerts).toHaveBeenCalled());
  services.push.scheduleAlerts.mockClear();

  await user.press(screen.getByRole('button', { name: 'Close workspace' }));

  expect(services.push.scheduleAlerts).toHaveBeenNthCalledWith(1, []);
});

test('cancels the scheduled alerts of a member who has muted them', async () => {
  const { services } = await renderFeed({ memberFields: { mutedNotificationKinds: ['sessionAlert'] } });

  await screen.findByText('Maya Tan');

  expect(services.push.scheduleAlerts.mock.calls).toEqual([[[]]]);
});

test('keeps the scheduled alerts when Android unmounts the closed app', async () => {
  const { services } = await renderFeed();
  await waitFor(() => expect(services.push.scheduleAlerts).toHaveBeenCalled());

  screen.unmount();

  expect(services.push.scheduleAlerts).not.toHaveBeenCalledWith([]);
});
