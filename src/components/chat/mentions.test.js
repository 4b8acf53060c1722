import { completeMention, listMentionedMemberIds, listMentionSuggestions } from './mentions';

const MEMBERS = [
  { id: 'jo', name: 'Jo' },
  { id: 'jo-lim', name: 'Jo Lim' },
  { id: 'zoe', name: 'Zoë (desk)' },
];

test.each([
  ['Ask @Jo Lim.', ['jo-lim']],
  ['@Jo and @Zoë (desk)', ['jo', 'zoe']],
  ['@Jo, @Jo', ['jo']],
  ['@John', []],
  ['desk@Jo', []],
])('finds the members mentioned in "%s"', (text, expectedIds) => {
  expect(listMentionedMemberIds(text, MEMBERS)).toEqual(expectedIds);
});

test.each([
  ['Ask @', ['jo', 'jo-lim', 'zoe']],
  ['Ask @zoe', ['zoe']],
  ['@Jo L', ['jo-lim']],
  ['@Jo Lim ', []],
  ['desk@jo', []],
])('suggests members after "%s"', (text, expectedIds) => {
  expect(listMentionSuggestions(text, text.length, MEMBERS).map(({ id }) => id)).toEqual(expectedIds);
});

test('completes the mention at the cursor and keeps the text after it', () => {
  expect(completeMention('Ask @j today', 6, MEMBERS[1])).toBe('Ask @Jo Lim today');
});
