import { baseApi } from './baseApi';

/**
 * The endpoint options of a mutation that merges its argument `bodyName` into the argumentless query
 * `endpointName` at once, and reverts that if the request fails.
 */
export function createOptimisticOptions(endpointName, bodyName) {
  return {
    async onQueryStarted(args, { dispatch, queryFulfilled }) {
      const mergeBody = (data) => ({ ...data, ...args[bodyName] });
      const patch = dispatch(baseApi.util.updateQueryData(endpointName, undefined, mergeBody));
      await queryFulfilled.catch(patch.undo);
    },
  };
}
