import { generatedApi } from './generated/endpoints';
import { createOptimisticOptions } from './optimisticUpdates';
import { definePagedQuery } from './pagedQuery';

export const { useUpdateNoticeSettingsMutation, useUnreachedCustomerPagesInfiniteQuery } = generatedApi
  .enhanceEndpoints({
    endpoints: { updateNoticeSettings: createOptimisticOptions('getNoticeSettings', 'noticeSettingsUpdate') },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      unreachedCustomerPages: build.infiniteQuery(
        definePagedQuery(
          ({ sessionId }) => ({
            url: sessionId ? `/sessions/${sessionId}/unreached-customers` : '/unreached-customers',
          }),
          { providesTags: ['unreached-customers'] },
        ),
      ),
    }),
  });
