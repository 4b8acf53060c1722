import { createSlice } from '@reduxjs/toolkit';
import { limits } from '../api/generated/limits';
import { messageQueued } from './outbox';

const EMPTY_DRAFT = { text: '', files: [], gifUrl: null, replyTo: null };

export function hasDraftContent({ text, files, gifUrl }) {
  return text.trim() !== '' || files.length > 0 || gifUrl !== null;
}

/** The pickers respect the limit, but the files of a cancelled message can exceed it. */
export function countExcessFiles({ files }) {
  return Math.max(0, files.length - limits.MessageCreate.attachmentIds.maxItems);
}

export function isDraftSendable(draft, maxLength) {
  return hasDraftContent(draft) && draft.text.trim().length <= maxLength && countExcessFiles(draft) === 0;
}

function appendParagraph(existingText, text) {
  return [existingText.trimEnd(), text].filter(Boolean).join('\n\n');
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
      updateDraft(state, threadId, { text: appendParagraph(getDraft(state, threadId).text, text) });
    },
    /** Adds the content of a cancelled message. A sticker or quote that the draft already has stays. */
    draftRestored(state, { payload: { threadId, body, files, gifUrl, replyTo } }) {
      const draft = getDraft(state, threadId);
      updateDraft(state, threadId, {
        text: appendParagraph(draft.text, body),
        files: [...draft.files, ...files],
        gifUrl: draft.gifUrl ?? gifUrl,
        replyTo: draft.replyTo ?? replyTo,
      });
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
      // A template is written in its own form.
      if (!entry.template) {
        delete state.byThreadId[entry.threadId];
      }
    }),
  selectors: {
    selectDraft: getDraft,
    selectDraftFiles: (state) => Object.values(state.byThreadId).flatMap((draft) => draft.files),
    selectDraftText: (state, threadId) => getDraft(state, threadId).text,
  },
});

export const { draftChanged, draftFileRemoved, draftFilesAdded, draftRestored, draftTextInserted } =
  draftsSlice.actions;
export const { selectDraft, selectDraftFiles, selectDraftText } = draftsSlice.selectors;
