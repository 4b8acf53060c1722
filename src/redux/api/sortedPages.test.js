import fc from 'fast-check';
import { flattenPages } from './pagedQuery';
import { addPageRange, mergeIntoPages } from './sortedPages';

const getKey = ({ time, id }) => [time, id];
const createRecord = (id, time, fields) => ({ id, time, revision: 1, ...fields });
const createData = (...pages) => ({ pages: pages.map((page) => addPageRange(page, getKey)) });
const listIds = (data) => flattenPages(data).map(({ id }) => id);
const mergeAll = (data, records, isIncluded) =>
  records.reduce((result, record) => mergeIntoPages(result, record, { getKey, isIncluded }), data);

const partialData = createData(
  { items: [createRecord('a', 9), createRecord('b', 7)], nextCursor: 'second' },
  { items: [createRecord('c', 5), createRecord('d', 3)], nextCursor: 'third' },
);

test('gives the same list for any order and repetition of changes', () => {
  const changes = fc
    .array(fc.record({ id: fc.constantFrom('a', 'b', 'c', 'd'), time: fc.nat(3) }))
    .map((records) => records.map((record, index) => ({ ...record, revision: index + 1 })));
  const deliveries = changes.chain((records) =>
    fc.tuple(fc.constant(records), fc.shuffledSubarray([...records, ...records], { minLength: 2 * records.length })),
  );
  const emptyData = createData({ items: [], nextCursor: null });

  fc.assert(
    fc.property(deliveries, ([ordered, shuffled]) => {
      expect(mergeAll(emptyData, shuffled)).toEqual(mergeAll(emptyData, ordered));
    }),
    { seed: 1 },
  );
});

test('moves a record to another page', () => {
  expect(listIds(mergeAll(partialData, [createRecord('d', 10, { revision: 2 })]))).toEqual(['d', 'a', 'b', 'c']);
});

test('leaves a record beyond the loaded pages to the next fetch', () => {
  expect(mergeAll(partialData, [createRecord('e', 1)])).toBe(partialData);
});

test('reinserts the last loaded record after it has left the list', () => {
  const changes = [createRecord('d', 3, { revision: 2, isArchived: true }), createRecord('d', 3, { revision: 3 })];

  expect(listIds(mergeAll(partialData, changes, (record) => !record.isArchived))).toEqual(['a', 'b', 'c', 'd']);
});
