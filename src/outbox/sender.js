import { attemptFailed, selectOutboxEntries } from '../redux/slices/outbox';

/** Multiplied by the entry's failure count. */
export const RETRY_DELAY_MS = 3000;
/** The client errors after which the same request can still succeed. */
const TRANSIENT_STATUSES = [401, 408, 429];

export function isPermanentError({ status }) {
  return status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
}

/** A file adapter can throw, and the thread must not stay blocked by that attempt. */
function convertException({ message }) {
  return { error: { code: 'unexpected', message } };
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Sends the outbox of `store` until the returned function is called: threads in parallel, each in order.
 * `sendEntry(entry, signal)` removes the entry on success and resolves to `{ error? }`.
 * An aborted attempt is not a failure, so stopping the sender while offline costs an entry nothing.
 */
export function startSender({ store, sendEntry }) {
  const attemptsByThreadId = new Map();
  let isStopped = false;

  async function runAttempt(entry, signal) {
    const { error } = await sendEntry(entry, signal).catch(convertException);
    if (!error || signal.aborted) {
      return;
    }
    store.dispatch(attemptFailed({ id: entry.id, error, isPermanent: isPermanentError(error) }));
    const updatedEntry = selectOutboxEntries(store.getState()).find(({ id }) => id === entry.id);
    if (updatedEntry?.error === null) {
      await waitForDelay(RETRY_DELAY_MS * updatedEntry.failureCount, signal);
    }
  }

  async function startAttempt(entry) {
    const controller = new AbortController();
    attemptsByThreadId.set(entry.threadId, { entryId: entry.id, controller });
    await runAttempt(entry, controller.signal);
    attemptsByThreadId.delete(entry.threadId);
    updateAttempts();
  }

  function updateAttempts() {
    const entries = isStopped ? [] : selectOutboxEntries(store.getState());
    for (const { entryId, controller } of attemptsByThreadId.values()) {
      if (!entries.some(({ id }) => id === entryId)) {
        controller.abort();
      }
    }
    for (const entry of entries) {
      if (entry.error === null && !attemptsByThreadId.has(entry.threadId)) {
        startAttempt(entry);
      }
    }
  }

  const unsubscribe = store.subscribe(updateAttempts);
  updateAttempts();

  return function stopSender() {
    isStopped = true;
    unsubscribe();
    updateAttempts();
  };
}
