import { generatedApi } from './generated/endpoints';
import { definePagedQuery } from './pagedQuery';

/** The tags of the queries that can name a customer. */
export const CUSTOMER_DATA_TAGS = [
  'customers',
  'conversations',
  'sessions',
  'forms',
  'notifications',
  'unreached-customers',
];

/** The socket announces the same tags, but it may be disconnected. */
const invalidateOnSuccess = (...tags) => ({ invalidatesTags: (result, error) => (error ? [] : tags) });

export const customersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createCustomer: invalidateOnSuccess('customers', 'conversations'),
      deleteCustomer: invalidateOnSuccess(...CUSTOMER_DATA_TAGS),
      mergeCustomers: invalidateOnSuccess(...CUSTOMER_DATA_TAGS),
      updateCustomer: invalidateOnSuccess('customers', 'conversations', 'sessions'),
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      customerPages: build.infiniteQuery(
        definePagedQuery(({ q }) => ({ url: '/customers', params: { q } }), { providesTags: ['customers'] }),
      ),
      customerBookingPages: build.infiniteQuery(
        definePagedQuery(
          ({ customerId, period }) => ({ url: `/customers/${customerId}/bookings`, params: { period } }),
          {
            providesTags: ['sessions'],
          },
        ),
      ),
    }),
  });

export const {
  useCreateCustomerMutation,
  useCustomerBookingPagesInfiniteQuery,
  useCustomerPagesInfiniteQuery,
  useDeleteCustomerMutation,
  useMergeCustomersMutation,
  useUpdateCustomerMutation,
} = customersApi;
