import fc from 'fast-check';
import { createConversation } from '../../testing/conversations';
import { buildSnippet, splitMatches } from './snippets';

const NO_UNSENT_WORK = { draftText: '' };

test.each([
  [{ attachmentKind: 'audio', attachmentDurationMs: 18_000 }, 'Voice message · 0:18'],
  [{ attachmentKind: 'document', attachmentName: 'Letter.pdf' }, 'Letter.pdf'],
  [{ attachmentKind: 'image', body: 'Is this it?' }, 'Is this it?'],
  [{ kind: 'location' }, 'Location'],
  [{ isDeleted: true }, 'Message deleted'],
])('describes the last message %j as "%s"', (fields, expectedText) => {
  const lastMessage = { ...createConversation().lastMessage, body: '', ...fields };

  expect(buildSnippet(createConversation({ lastMessage }), NO_UNSENT_WORK).text).toBe(expectedText);
});

test('shows an unread message instead of the draft', () => {
  expect(buildSnippet(createConversation({ unreadCount: 1 }), { draftText: 'Yes' }).text).toBe('Hi, any slots Friday?');
});

test('shows a failed send even when there are unread messages', () => {
  const outboxEntry = { body: 'Yes', error: { code: 'timeout' } };

  const snippet = buildSnippet(createConversation({ unreadCount: 1 }), { ...NO_UNSENT_WORK, outboxEntry });

  expect(snippet).toMatchObject({ text: 'Yes', statusMark: { label: 'Not sent' } });
});

test('marks each search word, ignoring case', () => {
  expect(splitMatches('Slots on Friday?', 'fri slot')).toEqual(['', 'Slot', 's on ', 'Fri', 'day?']);
});

test('keeps the text intact for any search', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (text, searchText) => splitMatches(text, searchText).join('') === text),
    { seed: 1 },
  );
});
