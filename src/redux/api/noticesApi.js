import { generatedApi } from './generated/endpoints';

/** Shows a changed setting at once, and reverts it if the server refuses. */
async function applySettingsUpdate({ noticeSettingsUpdate }, { dispatch, queryFulfilled }) {
  const patch = dispatch(
    generatedApi.util.updateQueryData('getNoticeSettings', undefined, (settings) => ({
      ...settings,
      ...noticeSettingsUpdate,
    })),
  );
  await queryFulfilled.catch(patch.undo);
}

export const { useUpdateNoticeSettingsMutation } = generatedApi.enhanceEndpoints({
  endpoints: { updateNoticeSettings: { onQueryStarted: applySettingsUpdate } },
});
