import { generatedApi } from './generated/endpoints';
import { createOptimisticOptions } from './optimisticUpdates';

export const { useUpdateCurrentMemberMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    updateCurrentMember: createOptimisticOptions('getCurrentMember', 'currentMemberUpdate'),
    addPushToken: { invalidatesTags: [] },
  },
});
