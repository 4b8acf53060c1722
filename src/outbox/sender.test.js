import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { entryRemoved, entryRetried, messageQueued, outboxSlice, selectOutboxEntries } from '../redux/slices/outbox';
import { RETRY_DELAY_MS, startSender } from './sender';

const TIMEOUT = { code: 'timeout' };
const REFUSAL = { status: 409, code: 'reply_window_closed' };

/** `getError(entry)` decides each attempt; it resolves to undefined for a success. */
function createOutbox(getError = () => undefined) {
  const store = configureStore({ reducer: { outbox: outboxSlice.reducer } });
  const attempts = [];
  const acceptedIds = [];

  async function sendEntry(entry, signal) {
    attempts.push({ id: entry.id, signal });
    const error = await getError(entry);
    if (!error) {
      acceptedIds.push(entry.id);
      store.dispatch(entryRemoved(entry));
    }
    return { error };
  }

  return {
    store,
    attempts,
    acceptedIds,
    queueEntry: (id, threadId = 'thread-1') => store.dispatch(messageQueued({ id, threadId })),
    listEntries: () => selectOutboxEntries(store.getState()),
    start: () => startSender({ store, sendEntry }),
  };
}

async function runOutbox(ids, getError) {
  const outbox = createOutbox(getError);
  ids.forEach((id) => outbox.queueEntry(id));
  outbox.start();
  await jest.runAllTimersAsync();
  return outbox;
}

test('holds later entries of a thread while the first is retried', async () => {
  const outbox = await runOutbox(['a', 'b'], (entry) => entry.id === 'a' && entry.failureCount === 0 && TIMEOUT);

  expect(outbox.attempts.map(({ id }) => id)).toEqual(['a', 'a', 'b']);
});

test('delays the attempt after a failure', async () => {
  const outbox = createOutbox(() => TIMEOUT);
  outbox.queueEntry('a');
  outbox.start();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS - 1);

  expect(outbox.attempts).toHaveLength(1);
});

test.each([TIMEOUT, { status: 503, code: 'unavailable' }, { status: 429, code: 'rate_limited' }])(
  'fails an entry after three $code errors',
  async (error) => {
    const outbox = await runOutbox(['a'], () => error);

    expect(outbox.listEntries()).toMatchObject([{ failureCount: 3, error: { code: error.code } }]);
  },
);

test('fails an entry at once on a permanent refusal', async () => {
  const outbox = await runOutbox(['a'], () => REFUSAL);

  expect(outbox.listEntries()).toMatchObject([{ failureCount: 1, error: { code: 'reply_window_closed' } }]);
});

test('counts an exception as a failure', async () => {
  const outbox = await runOutbox(['a'], () => Promise.reject(new Error('file is unreadable')));

  expect(outbox.listEntries()).toMatchObject([{ failureCount: 3, error: { code: 'unexpected' } }]);
});

test('sends the entries after a failed one', async () => {
  const outbox = await runOutbox(['a', 'b'], (entry) => entry.id === 'a' && TIMEOUT);

  expect(outbox.acceptedIds).toEqual(['b']);
});

test('gives a retried entry three more attempts', async () => {
  const outbox = await runOutbox(['a'], () => TIMEOUT);

  outbox.store.dispatch(entryRetried({ id: 'a' }));
  await jest.runAllTimersAsync();

  expect(outbox.attempts).toHaveLength(6);
});

test('does not hold one thread for another', async () => {
  const outbox = createOutbox((entry) => entry.id === 'a' && new Promise(() => {}));
  outbox.queueEntry('a', 'thread-1');
  outbox.queueEntry('b', 'thread-2');

  outbox.start();
  await jest.runAllTimersAsync();

  expect(outbox.acceptedIds).toEqual(['b']);
});

test('does not count an attempt that was interrupted by stopping', async () => {
  const outbox = createOutbox(() => ({ code: 'offline' }));
  outbox.queueEntry('a');

  outbox.start()();
  await jest.runAllTimersAsync();

  expect(outbox.listEntries()).toMatchObject([{ failureCount: 0, error: null }]);
});

test('aborts the attempt of a removed entry', () => {
  const outbox = createOutbox(() => new Promise(() => {}));
  outbox.queueEntry('a');
  outbox.start();

  outbox.store.dispatch(entryRemoved({ id: 'a' }));

  expect(outbox.attempts[0].signal.aborted).toBe(true);
});

test('sends each entry with fewer than three failures once, in order', async () => {
  const property = fc.asyncProperty(fc.array(fc.nat(4), { maxLength: 8 }), async (failureCounts) => {
    const ids = [...failureCounts.keys()];

    const outbox = await runOutbox(ids, (entry) => entry.failureCount < failureCounts[entry.id] && TIMEOUT);

    expect(outbox.acceptedIds).toEqual(ids.filter((id) => failureCounts[id] < 3));
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
