import { act } from '@testing-library/react-native';

let currentSocket;

export function createFakeSocket() {
  currentSocket = {
    connected: true,
    listeners: {},
    on(eventName, listener) {
      this.listeners[eventName] = listener;
    },
    onAny(listener) {
      this.anyListener = listener;
    },
    connect: jest.fn().mockReturnThis(),
    disconnect: jest.fn().mockReturnThis(),
  };
  return currentSocket;
}

/** Delivers a server event to the rendered app. */
export function emitSocketEvent(eventName, payload) {
  return act(async () => currentSocket.anyListener(eventName, payload));
}

/** Signals a socket connection, which makes the rendered app resync. */
export function emitSocketConnect() {
  return act(async () => currentSocket.listeners.connect());
}
