// Edits the pages of an infinite query that is sorted by descending `[time, tiebreaker]` keys.
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

function compareKeys([firstTime, firstTiebreaker], [secondTime, secondTiebreaker]) {
  if (firstTime !== secondTime || firstTiebreaker === secondTiebreaker) {
    return firstTime - secondTime;
  }
  return firstTiebreaker < secondTiebreaker ? -1 : 1;
}

/** Records the keys that a fetched page covers, which stay valid when its items later move or leave. */
export function addPageRange(page, getKey) {
  const { items } = page;
  return items.length > 0 ? { ...page, newestKey: getKey(items[0]), oldestKey: getKey(items.at(-1)) } : page;
}

export function findInPages(data, id) {
  return data?.pages.flatMap((page) => page.items).find((item) => item.id === id);
}

/** Returns -1 for a key in a page that is not loaded. */
function findPageIndex(pages, key) {
  if (pages[0].newerCursor && compareKeys(key, pages[0].newestKey) > 0) {
    return -1;
  }
  return pages.findIndex((page) => !page.nextCursor || compareKeys(key, page.oldestKey) >= 0);
}

/** Returns `cached` itself if `record` is older or changes nothing, so that no component renders again. */
export function mergeRecord(cached, record) {
  if (!cached) {
    return record;
  }
  return record.revision < cached.revision ? cached : copyWithStructuralSharing(cached, { ...cached, ...record });
}

/** Inserts, moves or removes `record`. Every other item keeps its identity, and so does `data` if nothing changes. */
export function mergeIntoPages(data, record, { getKey, isIncluded = () => true }) {
  const cached = findInPages(data, record.id);
  const merged = mergeRecord(cached, record);
  const pageIndex = isIncluded(merged, Boolean(cached)) ? findPageIndex(data.pages, getKey(merged)) : -1;
  if (merged === cached || (!cached && pageIndex === -1)) {
    return data;
  }
  const pages = data.pages.map((page, index) => {
    const items = page.items.filter((item) => item.id !== record.id);
    if (index === pageIndex) {
      items.push(merged);
      items.sort((first, second) => compareKeys(getKey(second), getKey(first)));
    }
    return { ...page, items };
  });
  return { ...data, pages };
}
