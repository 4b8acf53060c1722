import { MAX_CACHE_CHARACTER_COUNT, selectPersistedQueries } from './cachePersistence';

const createEntry = (fields) => ({
  endpointName: 'listItems',
  status: 'fulfilled',
  startedTimeStamp: 1,
  data: {},
  ...fields,
});
const HALF_OF_BOUND = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT / 2);

test('drops the least recently requested query when the bound is exceeded', () => {
  const queries = {
    older: createEntry({ data: HALF_OF_BOUND, startedTimeStamp: 1 }),
    newer: createEntry({ data: HALF_OF_BOUND, startedTimeStamp: 2 }),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(['newer']);
});

test('keeps the workspace however old it is', () => {
  const queries = {
    workspace: createEntry({ endpointName: 'getCurrentWorkspace', data: HALF_OF_BOUND, startedTimeStamp: 1 }),
    newer: createEntry({ data: HALF_OF_BOUND, startedTimeStamp: 2 }),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(['workspace']);
});

test('stores the data of a query whose refresh is pending', () => {
  const stored = selectPersistedQueries({ list: createEntry({ status: 'pending', data: [1] }) });

  expect(stored.list).toMatchObject({ status: 'fulfilled', data: [1] });
});

test('does not store search results', () => {
  expect(selectPersistedQueries({ search: createEntry({ originalArgs: { q: 'maya' } }) })).toEqual({});
});

test('keeps older queries when a newer one exceeds the bound alone', () => {
  const queries = {
    older: createEntry({ startedTimeStamp: 1 }),
    oversized: createEntry({ data: HALF_OF_BOUND.repeat(2), startedTimeStamp: 2 }),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(['older']);
});
