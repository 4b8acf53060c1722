const DEVICE_TOKEN = 'fake-device-token';

function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (target) => listeners.forEach((listener) => listener(target)),
  };
}

const received = createListenerSet();
const opened = createListenerSet();

/**
 * Logs what a push service would do. To emit a test notification, call `fakePush.emitReceived(target)` or
 * `fakePush.emitOpened(target)` in the debugger console, with a `{ targetType, targetId }`.
 * @type {import('../src/services/pushService').PushService}
 */
export const fakePushService = {
  register: async () => {
    console.log(`[push] registered ${DEVICE_TOKEN}`);
    return true;
  },
  isPermitted: async () => true,
  getDeviceToken: async () => DEVICE_TOKEN,
  onReceive: received.subscribe,
  onOpen: opened.subscribe,
  scheduleAlerts: async (alerts) => console.log(`[push] scheduled ${alerts.length} alerts`),
};

globalThis.fakePush = { emitReceived: received.emit, emitOpened: opened.emit };
