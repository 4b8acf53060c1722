import { createTransform, REHYDRATE } from 'redux-persist';

const STORAGE_KEY = 'api';
const WRITE_INTERVAL_MS = 1000;
const MAX_PERSISTED_PAGE_COUNT = 2;
/** Android cannot read a value above about 2 MB. A character takes up to 3 bytes. */
export const MAX_CACHE_CHARACTER_COUNT = 600_000;
/** The app cannot open offline without these. */
const REQUIRED_ENDPOINT_NAMES = ['getCurrentWorkspace', 'getCurrentMember', 'listMembers'];

function truncatePages(data) {
  if (!data?.pages) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function getPriority(entry) {
  return REQUIRED_ENDPOINT_NAMES.includes(entry.endpointName) ? Number.MAX_SAFE_INTEGER : entry.startedTimeStamp;
}

/** Returns the most recently requested queries that fit the size bound. Search results are not stored. */
export function selectPersistedQueries(queries) {
  const candidates = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined && !entry.originalArgs?.q)
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));

  const selected = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of candidates) {
    // RTK Query restores only settled entries, and a pending or failed refresh still has data.
    const stored = { ...entry, status: 'fulfilled', error: undefined, data: truncatePages(entry.data) };
    characterCount += JSON.stringify([cacheKey, stored]).length;
    if (characterCount > MAX_CACHE_CHARACTER_COUNT) {
      break;
    }
    selected[cacheKey] = stored;
  }
  return selected;
}

export const cachePersistConfig = {
  key: STORAGE_KEY,
  whitelist: ['queries'],
  transforms: [createTransform(selectPersistedQueries, null, { whitelist: ['queries'] })],
  throttle: WRITE_INTERVAL_MS,
  // The API reducer merges the stored queries itself, through extractPersistedCache.
  stateReconciler: false,
};

/** Tags are not stored: a restored query provides them again when it is mounted and refetched. */
export function extractPersistedCache(action) {
  if (action.type === REHYDRATE && action.key === STORAGE_KEY && action.payload?.queries) {
    return { queries: action.payload.queries, mutations: {}, provided: { tags: {}, keys: {} } };
  }
  return undefined;
}
