import { generatedApi } from './generated/endpoints';
import { createLiveMutationOptions } from './liveQueries';
import { applyMessage } from './messagesApi';
import { definePagedQuery } from './pagedQuery';

const templatesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      sendTemplate: createLiveMutationOptions(applyMessage),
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

export const { useSendTemplateMutation, useStartConversationMutation, useTemplatesInfiniteQuery } = templatesApi;
