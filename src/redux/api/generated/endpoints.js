// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'uploads',
  'attachments',
  'fileRules',
  'auth',
  'connections',
  'customerCsv',
  'customers',
  'members',
  'profile',
  'stickers',
  'workspaces',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      uploadAttachment: build.mutation({
        query: (queryArg) => ({
          url: `/attachments`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['uploads'],
      }),
      getAttachment: build.query({
        query: (queryArg) => ({
          url: `/attachments/${encodeURIComponent(String(queryArg.attachmentId))}`,
        }),
        providesTags: ['attachments'],
      }),
      listFileRules: build.query({
        query: () => ({ url: `/file-rules` }),
        providesTags: ['fileRules'],
      }),
      logInWithPassword: build.mutation({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.passwordLogin,
        }),
        invalidatesTags: ['auth'],
      }),
      requestLoginCode: build.mutation({
        query: (queryArg) => ({
          url: `/auth/code/request`,
          method: 'POST',
          body: queryArg.loginCodeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      logInWithCode: build.mutation({
        query: (queryArg) => ({
          url: `/auth/code/verify`,
          method: 'POST',
          body: queryArg.codeLogin,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshAccessToken: build.mutation({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshTokenBody,
        }),
        invalidatesTags: ['auth'],
      }),
      logOut: build.mutation({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.refreshTokenBody,
        }),
        invalidatesTags: ['auth'],
      }),
      listConnections: build.query({
        query: () => ({ url: `/connections` }),
        providesTags: ['connections'],
      }),
      createConnection: build.mutation({
        query: (queryArg) => ({
          url: `/connections`,
          method: 'POST',
          body: queryArg.connectionCreate,
        }),
        invalidatesTags: ['connections'],
      }),
      disconnectConnection: build.mutation({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['connections'],
      }),
      createCustomerImport: build.mutation({
        query: (queryArg) => ({
          url: `/customer-imports`,
          method: 'POST',
          body: queryArg.bodyCreateCustomerImport,
        }),
        invalidatesTags: ['customerCsv'],
      }),
      startCustomerImport: build.mutation({
        query: (queryArg) => ({
          url: `/customer-imports/${encodeURIComponent(String(queryArg.importId))}/start`,
          method: 'POST',
        }),
        invalidatesTags: ['customerCsv'],
      }),
      getCustomerImport: build.query({
        query: (queryArg) => ({
          url: `/customer-imports/${encodeURIComponent(String(queryArg.importId))}`,
        }),
        providesTags: ['customerCsv'],
      }),
      exportCustomers: build.mutation({
        query: () => ({ url: `/customer-exports`, method: 'POST' }),
        invalidatesTags: ['customerCsv'],
      }),
      listCustomers: build.query({
        query: (queryArg) => ({
          url: `/customers`,
          params: {
            q: queryArg.q,
            phone: queryArg.phone,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['customers'],
      }),
      createCustomer: build.mutation({
        query: (queryArg) => ({
          url: `/customers`,
          method: 'POST',
          body: queryArg.customerCreate,
        }),
        invalidatesTags: ['customers'],
      }),
      countCustomers: build.query({
        query: () => ({ url: `/customers/count` }),
        providesTags: ['customers'],
      }),
      getCustomer: build.query({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
        }),
        providesTags: ['customers'],
      }),
      updateCustomer: build.mutation({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
          method: 'PATCH',
          body: queryArg.customerUpdate,
        }),
        invalidatesTags: ['customers'],
      }),
      listMembers: build.query({
        query: () => ({ url: `/members` }),
        providesTags: ['members'],
      }),
      getCurrentMember: build.query({
        query: () => ({ url: `/me` }),
        providesTags: ['profile'],
      }),
      updateCurrentMember: build.mutation({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.currentMemberUpdate,
        }),
        invalidatesTags: ['profile'],
      }),
      listStickers: build.query({
        query: () => ({ url: `/stickers` }),
        providesTags: ['stickers'],
      }),
      uploadSticker: build.mutation({
        query: (queryArg) => ({
          url: `/stickers`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['stickers'],
      }),
      removeSticker: build.mutation({
        query: (queryArg) => ({
          url: `/stickers/${encodeURIComponent(String(queryArg.stickerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['stickers'],
      }),
      listWorkspaces: build.query({
        query: () => ({ url: `/workspaces` }),
        providesTags: ['workspaces'],
      }),
      createWorkspace: build.mutation({
        query: (queryArg) => ({
          url: `/workspaces`,
          method: 'POST',
          body: queryArg.workspaceCreate,
        }),
        invalidatesTags: ['workspaces'],
      }),
      getCurrentWorkspace: build.query({
        query: () => ({ url: `/workspaces/current` }),
        providesTags: ['workspaces'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export const {
  useUploadAttachmentMutation,
  useGetAttachmentQuery,
  useListFileRulesQuery,
  useLogInWithPasswordMutation,
  useRequestLoginCodeMutation,
  useLogInWithCodeMutation,
  useRefreshAccessTokenMutation,
  useLogOutMutation,
  useListConnectionsQuery,
  useCreateConnectionMutation,
  useDisconnectConnectionMutation,
  useCreateCustomerImportMutation,
  useStartCustomerImportMutation,
  useGetCustomerImportQuery,
  useExportCustomersMutation,
  useListCustomersQuery,
  useCreateCustomerMutation,
  useCountCustomersQuery,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
  useListMembersQuery,
  useGetCurrentMemberQuery,
  useUpdateCurrentMemberMutation,
  useListStickersQuery,
  useUploadStickerMutation,
  useRemoveStickerMutation,
  useListWorkspacesQuery,
  useCreateWorkspaceMutation,
  useGetCurrentWorkspaceQuery,
} = injectedRtkApi;
