import { generatedApi } from './generated/endpoints';
import { definePagedQuery } from './pagedQuery';

const customersApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    customerPages: build.infiniteQuery(
      definePagedQuery(({ q }) => ({ url: '/customers', params: { q } }), { providesTags: ['customers'] }),
    ),
  }),
});

export const { useCustomerPagesInfiniteQuery } = customersApi;
