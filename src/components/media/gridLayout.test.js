import { getRowHeight, splitIntoRows } from './gridLayout';

test.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
  [7, [2, 2, 3]],
  [10, [2, 2, 3, 3]],
])('splits %i items in order into rows of %j', (count, expectedLengths) => {
  const items = Array.from({ length: count }, (_, index) => index);

  const rows = splitIntoRows(items);

  expect([rows.map((row) => row.length), rows.flat()]).toEqual([expectedLengths, items]);
});

test('bounds the height of a single panorama', () => {
  expect(getRowHeight([{ width: 3200, height: 100 }], 240)).toBe(120);
});
