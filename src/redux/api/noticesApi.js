import { generatedApi } from './generated/endpoints';
import { createOptimisticOptions } from './optimisticUpdates';

export const { useUpdateNoticeSettingsMutation } = generatedApi.enhanceEndpoints({
  endpoints: { updateNoticeSettings: createOptimisticOptions('getNoticeSettings', 'noticeSettingsUpdate') },
});
