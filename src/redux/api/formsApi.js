import { generatedApi } from './generated/endpoints';
import { definePagedQuery } from './pagedQuery';

const formsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    submissionPages: build.infiniteQuery(
      definePagedQuery(({ formId }) => ({ url: `/forms/${formId}/submissions` }), { providesTags: ['forms'] }),
    ),
  }),
});

export const { useSubmissionPagesInfiniteQuery } = formsApi;
