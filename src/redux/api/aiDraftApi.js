import { generatedApi } from './generated/endpoints';

const DRAFT_TIMEOUT_MS = 15_000;

export const { useCreateDraftMutation } = generatedApi.enhanceEndpoints({
  endpoints: { createDraft: { extraOptions: { timeout: DRAFT_TIMEOUT_MS } } },
});
