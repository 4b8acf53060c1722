import { generatedApi } from './generated/endpoints';
import { createLiveMutationOptions } from './liveQueries';
import { applyMessage } from './messagesApi';
import { definePagedQuery } from './pagedQuery';

const templatesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      startConversation: createLiveMutationOptions(applyMessage),
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      templates: build.infiniteQuery(
        definePagedQuery((connectionId) => ({ url: `/connections/${encodeURIComponent(connectionId)}/templates` })),
      ),
    }),
  });

export const { useStartConversationMutation, useTemplatesInfiniteQuery } = templatesApi;
