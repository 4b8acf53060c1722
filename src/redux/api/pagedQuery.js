/**
 * Returns the `build.infiniteQuery` definition of a route that answers `{ items, nextCursor }`.
 * `buildRequest` maps the hook's argument to `{ url, params }`.
 */
export function definePagedQuery(buildRequest, definition) {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor ?? undefined },
    query: ({ queryArg, pageParam }) => {
      const { url, params } = buildRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
    ...definition,
  };
}

export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items);
}
