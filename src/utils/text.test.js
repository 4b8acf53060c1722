import { getInitials, matchesQuery } from './text';

test.each([
  ['Maya Tan', 'MT'],
  ['noor binte aziz', 'NA'],
  ['@maya.moves', 'M'],
  ['陈美玲', '陈'],
  ['🌸 Zoë 🌸', 'Z'],
  ['+65 8555 0142', ''],
])('the initials of %s are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a query matches regardless of case, accents and word order', () => {
  expect(matchesQuery('São Paulo', 'PAULO sao')).toBe(true);
});
