import { KEY_PREFIX } from 'redux-persist';
import { outboxSlice } from '../redux/slices/outbox';

/** Counts the outbox entries of every workspace on this device. Only the current one has a store. */
export async function countStoredEntries(storage) {
  const storedOutboxes = await storage.listItemsOfAllWorkspaces(KEY_PREFIX + outboxSlice.name);
  // redux-persist serializes each field of a slice separately.
  return storedOutboxes.flatMap((storedOutbox) => JSON.parse(JSON.parse(storedOutbox).entries)).length;
}
