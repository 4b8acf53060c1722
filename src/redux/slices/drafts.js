import { createSlice } from '@reduxjs/toolkit';
import { messageQueued } from './outbox';

const EMPTY_DRAFT = { text: '', files: [], gifUrl: null, replyTo: null };

export function hasDraftContent({ text, files, gifUrl }) {
  return text.trim() !== '' || files.length > 0 || gifUrl !== null;
}

export function isDraftSendable(draft, maxLength) {
  return hasDraftContent(draft) && draft.text.trim().length <= maxLength;
}

function getDraft(state, threadId) {
  return state.byThreadId[threadId] ?? EMPTY_DRAFT;
}

function updateDraft(state, threadId, changes) {
  const draft = { ...getDraft(state, threadId), ...changes };
  if (draft.text === '' && draft.replyTo === null && !hasDraftContent(draft)) {
    delete state.byThreadId[threadId];
  } else {
    state.byThreadId[threadId] = draft;
  }
}

/** The composer content of each thread. A thread id is the id of a conversation or a team channel. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byThreadId: {} },
  reducers: {
    /** Replaces any of `text`, `gifUrl` and `replyTo`. */
    draftChanged(state, { payload: { threadId, ...changes } }) {
      updateDraft(state, threadId, changes);
    },
    /** Adds `text` as a paragraph after the existing text. */
    draftTextInserted(state, { payload: { threadId, text } }) {
      const existingText = getDraft(state, threadId).text.trimEnd();
      updateDraft(state, threadId, { text: existingText ? `${existingText}\n\n${text}` : text });
    },
    draftFilesAdded(state, { payload: { threadId, files } }) {
      updateDraft(state, threadId, { files: [...getDraft(state, threadId).files, ...files] });
    },
    draftFileRemoved(state, { payload: { threadId, uri } }) {
      updateDraft(state, threadId, { files: getDraft(state, threadId).files.filter((file) => file.uri !== uri) });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(messageQueued, (state, { payload: entry }) => {
      delete state.byThreadId[entry.threadId];
    }),
  selectors: {
    selectDraft: getDraft,
    selectDraftText: (state, threadId) => getDraft(state, threadId).text,
  },
});

export const { draftChanged, draftFileRemoved, draftFilesAdded, draftTextInserted } = draftsSlice.actions;
export const { selectDraft, selectDraftText } = draftsSlice.selectors;
