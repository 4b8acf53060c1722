import { generatedApi } from './generated/endpoints';

/** Shows a changed preference at once, and reverts it if the server refuses. */
async function applyMemberUpdate({ currentMemberUpdate }, { dispatch, queryFulfilled }) {
  const patch = dispatch(
    generatedApi.util.updateQueryData('getCurrentMember', undefined, (member) => ({
      ...member,
      ...currentMemberUpdate,
    })),
  );
  await queryFulfilled.catch(patch.undo);
}

export const { useUpdateCurrentMemberMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    updateCurrentMember: { onQueryStarted: applyMemberUpdate },
    addPushToken: { invalidatesTags: [] },
  },
});
