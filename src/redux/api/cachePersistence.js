import { createTransform, REHYDRATE } from 'redux-persist';
import { DAY_MS } from '../../utils/time';

export const CACHE_LIFETIME_MS = 7 * DAY_MS;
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

function isRequired(entry) {
  return REQUIRED_ENDPOINT_NAMES.includes(entry.endpointName);
}

function getPriority(entry) {
  return isRequired(entry) ? Number.MAX_SAFE_INTEGER : entry.startedTimeStamp;
}

/** Excludes search results, deleted records and expired data. RTK Query's own expiry timer restarts with the app. */
function isPersistable(entry) {
  const isExpired = !isRequired(entry) && Date.now() - entry.fulfilledTimeStamp > CACHE_LIFETIME_MS;
  return entry.data !== undefined && !entry.originalArgs?.q && entry.error?.code !== 'not_found' && !isExpired;
}

/** Returns the most recently requested queries that fit `maxCharacterCount`, each with its `tags`. */
export function selectPersistedQueries(
  queries,
  { tagsByCacheKey = {}, maxCharacterCount = MAX_CACHE_CHARACTER_COUNT } = {},
) {
  const candidates = Object.entries(queries)
    .filter(([, entry]) => isPersistable(entry))
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));

  const selected = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of candidates) {
    const tags = tagsByCacheKey[cacheKey] ?? [];
    // RTK Query restores only settled entries, and a pending or failed refresh still has data.
    const stored = { ...entry, status: 'fulfilled', error: undefined, data: truncatePages(entry.data), tags };
    const entryLength = JSON.stringify([cacheKey, stored]).length;
    if (entryLength > maxCharacterCount) {
      continue;
    }
    characterCount += entryLength;
    if (characterCount > maxCharacterCount) {
      break;
    }
    selected[cacheKey] = stored;
  }
  return selected;
}

const transformQueries = (queries, _key, { provided }) =>
  selectPersistedQueries(queries, { tagsByCacheKey: provided.keys });

export const cachePersistConfig = {
  key: STORAGE_KEY,
  whitelist: ['queries'],
  transforms: [createTransform(transformQueries, null, { whitelist: ['queries'] })],
  throttle: WRITE_INTERVAL_MS,
  // The API reducer merges the stored queries itself, through extractPersistedCache.
  stateReconciler: false,
};

/** Restores the tags too, so that an invalidation also removes a query that has not been mounted since the start. */
export function extractPersistedCache(action) {
  if (action.type !== REHYDRATE || action.key !== STORAGE_KEY || !action.payload?.queries) {
    return undefined;
  }
  const { queries } = action.payload;
  const keys = Object.fromEntries(Object.entries(queries).map(([cacheKey, { tags = [] }]) => [cacheKey, tags]));
  return { queries, mutations: {}, provided: { tags: {}, keys } };
}
