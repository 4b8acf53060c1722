/** `assignee` is a member id or "unassigned". An undefined filter matches every conversation. */
export const DEFAULT_FILTERS = {
  status: 'open',
  assignee: undefined,
  platform: undefined,
  unread: undefined,
  needsReply: undefined,
};

/** Returns the query of GET /conversations. A search from the open view also covers archived conversations. */
export function buildListParams(filters, searchText) {
  if (!searchText) {
    return filters;
  }
  return { ...filters, q: searchText, status: filters.status === 'open' ? undefined : filters.status };
}

/** Counts the active filters that have no chip. */
export function countSheetFilters({ platform, unread, needsReply }) {
  return [platform, unread, needsReply].filter(Boolean).length;
}
