import { createSlice } from '@reduxjs/toolkit';

const MAX_FAILURE_COUNT = 3;

/**
 * A message that the server has not accepted yet.
 *
 * @typedef {object} OutboxEntry
 * @property {string} id Sent as clientMessageId, which makes a repeated request harmless.
 * @property {string} threadId Entries with the same threadId are sent in order.
 * @property {{ type: string, id: string }} destination `type` is a key of src/outbox/destinations.js.
 * @property {string} body
 * @property {object} [template] The name, language and values of a template message.
 * @property {object[]} files Picked files, copied to the outbox directory.
 * @property {string[]} attachmentIds The ids of the leading files that are already uploaded.
 * @property {number} uploadPercent The progress of the file being uploaded.
 * @property {string | null} gifUrl
 * @property {object | null} replyTo A preview of the quoted message.
 * @property {string[]} mentions Member ids.
 * @property {string | null} scheduledAt
 * @property {string} createdAt
 * @property {number} failureCount
 * @property {{ code: string } | null} error Set once the entry has failed and waits for the user.
 */

const INITIAL_PROGRESS = { attachmentIds: [], uploadPercent: 0, failureCount: 0, error: null };

/** The user can discard an entry during a request, so a late action may find none. */
function createEntryReducer(updateEntry) {
  return (state, { payload }) => {
    const entry = state.entries.find(({ id }) => id === payload.id);
    if (entry) {
      updateEntry(entry, payload);
    }
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [] },
  reducers: {
    messageQueued(state, { payload: entry }) {
      if (!state.entries.some(({ id }) => id === entry.id)) {
        state.entries.push({ ...entry, ...INITIAL_PROGRESS });
      }
    },
    entryRemoved(state, { payload: { id } }) {
      state.entries = state.entries.filter((entry) => entry.id !== id);
    },
    uploadProgressed: createEntryReducer((entry, { uploadPercent }) => {
      entry.uploadPercent = uploadPercent;
    }),
    fileUploaded: createEntryReducer((entry, { attachmentId }) => {
      entry.attachmentIds.push(attachmentId);
      entry.uploadPercent = 0;
    }),
    attemptFailed: createEntryReducer((entry, { error, isPermanent }) => {
      entry.failureCount += 1;
      if (isPermanent || entry.failureCount >= MAX_FAILURE_COUNT) {
        entry.error = { code: error.code };
      }
    }),
    /** Files are uploaded again, because the server deletes uploads that stay unattached. */
    entryRetried: createEntryReducer((entry) => {
      Object.assign(entry, INITIAL_PROGRESS);
    }),
  },
  selectors: {
    selectOutboxEntries: (state) => state.entries,
    /** The entry that a list row shows: one that has failed, or else the last one that is not a note. */
    selectPreviewEntry(state, destinationId) {
      const entries = state.entries.filter(({ destination }) => destination.id === destinationId);
      return (
        entries.find(({ error }) => error) ?? entries.filter(({ destination }) => destination.type !== 'note').at(-1)
      );
    },
  },
});

export const { attemptFailed, entryRemoved, entryRetried, fileUploaded, messageQueued, uploadProgressed } =
  outboxSlice.actions;
export const { selectOutboxEntries, selectPreviewEntry } = outboxSlice.selectors;
