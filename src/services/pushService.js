import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { catchFailure } from './catchFailure';
import { secureStorage } from './secureStorage';

const INSTALLATION_ID_KEY = 'installation-id';
const ANDROID_CHANNEL_ID = 'session-alerts';

/**
 * @typedef {{ targetType: string, targetId: string }} PushTarget
 * @typedef {{ title: string, text: string, alertAt: string } & PushTarget} PushAlert
 *
 * @typedef {object} PushService None of its promises rejects.
 * @property {() => Promise<boolean>} register Asks for permission if the system still allows a prompt; resolves to whether it is granted.
 * @property {() => Promise<boolean>} isPermitted
 * @property {() => Promise<string | null>} getDeviceToken Resolves to null if the token cannot be read.
 * @property {(listener: (target: PushTarget) => void) => () => void} onReceive Reports a notification that arrives while the app is open.
 * @property {(listener: (target: PushTarget) => void) => () => void} onOpen Reports a tapped notification.
 * @property {(alerts: PushAlert[]) => Promise<void>} scheduleAlerts Replaces all scheduled alerts.
 */

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function register() {
  // Android shows its permission prompt only once a channel exists. The call does nothing on iOS.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Session alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Android reports the status "denied" before the first prompt, so only canAskAgain identifies a refusal.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain ? (await Notifications.requestPermissionsAsync()).granted : granted;
}

async function isPermitted() {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function getDeviceToken() {
  const installationId = (await secureStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
  await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

function onReceive(listener) {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => listener(request.content.data));
  return () => subscription.remove();
}

function onOpen(listener) {
  function handleResponse(response) {
    if (response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
  }
  // A tap that launched the app happened before this subscription.
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function replaceAlerts(alerts) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, text, alertAt, targetType, targetId } of alerts) {
    const date = new Date(alertAt);
    if (date > new Date()) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body: text, sound: true, data: { targetType, targetId } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: ANDROID_CHANNEL_ID },
      });
    }
  }
}

let lastReplacement = Promise.resolve();

/** Replacements run in order, so an earlier one cannot add alerts after a later one has cancelled them. */
function scheduleAlerts(alerts) {
  lastReplacement = lastReplacement.then(() => catchFailure(replaceAlerts)(alerts));
  return lastReplacement;
}

/** Uses no push vendor: the token is an installation id, and alerts are local notifications. @type {PushService} */
export const pushService = {
  register: catchFailure(register, false),
  isPermitted: catchFailure(isPermitted, false),
  getDeviceToken: catchFailure(getDeviceToken, null),
  onReceive,
  onOpen,
  scheduleAlerts,
};
