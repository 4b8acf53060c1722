// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'account',
  'uploads',
  'attachments',
  'fileRules',
  'auth',
  'sessions',
  'seriesPreviews',
  'cannedResponses',
  'connections',
  'conversations',
  'customerCsv',
  'customers',
  'drafts',
  'aiVoice',
  'forms',
  'invitations',
  'members',
  'profile',
  'messages',
  'meta-logins',
  'notice-settings',
  'unreached-customers',
  'notifications',
  'sessionAlerts',
  'roster',
  'services',
  'stickers',
  'sync',
  'teamChannels',
  'teamMessages',
  'templates',
  'template-messages',
  'workspaces',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getPasswordStatus: build.query({
        query: () => ({ url: `/account/password` }),
        providesTags: ['account'],
      }),
      setPassword: build.mutation({
        query: (queryArg) => ({
          url: `/account/password`,
          method: 'PUT',
          body: queryArg.passwordUpdate,
        }),
        invalidatesTags: ['account'],
      }),
      listReceivedInvitations: build.query({
        query: () => ({ url: `/account/invitations` }),
        providesTags: ['account'],
      }),
      acceptInvitation: build.mutation({
        query: (queryArg) => ({
          url: `/account/invitations/${encodeURIComponent(String(queryArg.invitationId))}/acceptance`,
          method: 'POST',
          body: queryArg.invitationAcceptance,
        }),
        invalidatesTags: ['account'],
      }),
      declineInvitation: build.mutation({
        query: (queryArg) => ({
          url: `/account/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['account'],
      }),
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
      listStaffAvailability: build.query({
        query: (queryArg) => ({
          url: `/staff-availability`,
          params: {
            start: queryArg.start,
            end: queryArg.end,
            sessionId: queryArg.sessionId,
          },
        }),
        providesTags: ['sessions'],
      }),
      previewSeries: build.mutation({
        query: (queryArg) => ({
          url: `/series-previews`,
          method: 'POST',
          body: queryArg.seriesPreview,
        }),
        invalidatesTags: ['seriesPreviews'],
      }),
      listOpenSlots: build.query({
        query: (queryArg) => ({
          url: `/open-slots`,
          params: {
            serviceId: queryArg.serviceId,
            staffId: queryArg.staffId,
            start: queryArg.start,
            dayCount: queryArg.dayCount,
          },
        }),
        providesTags: ['sessions'],
      }),
      bookFreeTime: build.mutation({
        query: (queryArg) => ({
          url: `/open-slots/bookings`,
          method: 'POST',
          body: queryArg.freeTimeBooking,
        }),
        invalidatesTags: ['sessions'],
      }),
      listSessionBookings: build.query({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/bookings`,
        }),
        providesTags: ['sessions'],
      }),
      createBooking: build.mutation({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/bookings`,
          method: 'POST',
          body: queryArg.bookingCreate,
        }),
        invalidatesTags: ['sessions'],
      }),
      bookRemainingSessions: build.mutation({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/series-bookings`,
          method: 'POST',
          body: queryArg.bookingCreate,
        }),
        invalidatesTags: ['sessions'],
      }),
      updateBooking: build.mutation({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
          method: 'PATCH',
          body: queryArg.bookingUpdate,
        }),
        invalidatesTags: ['sessions'],
      }),
      updateAttendance: build.mutation({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/attendance`,
          method: 'PUT',
          body: queryArg.attendanceUpdate,
        }),
        invalidatesTags: ['sessions'],
      }),
      cancelBooking: build.mutation({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cancel`,
          method: 'POST',
          body: queryArg.cancellation,
        }),
        invalidatesTags: ['sessions'],
      }),
      moveBooking: build.mutation({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/move`,
          method: 'POST',
          body: queryArg.bookingMove,
        }),
        invalidatesTags: ['sessions'],
      }),
      listCustomerBookings: build.query({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}/bookings`,
          params: {
            period: queryArg.period,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['sessions'],
      }),
      getCustomerBookingSummary: build.query({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}/booking-summary`,
        }),
        providesTags: ['sessions'],
      }),
      listCannedResponses: build.query({
        query: () => ({ url: `/canned-responses` }),
        providesTags: ['cannedResponses'],
      }),
      createCannedResponse: build.mutation({
        query: (queryArg) => ({
          url: `/canned-responses`,
          method: 'POST',
          body: queryArg.cannedResponseWrite,
        }),
        invalidatesTags: ['cannedResponses'],
      }),
      updateCannedResponse: build.mutation({
        query: (queryArg) => ({
          url: `/canned-responses/${encodeURIComponent(String(queryArg.responseId))}`,
          method: 'PUT',
          body: queryArg.cannedResponseUpdate,
        }),
        invalidatesTags: ['cannedResponses'],
      }),
      deleteCannedResponse: build.mutation({
        query: (queryArg) => ({
          url: `/canned-responses/${encodeURIComponent(String(queryArg.responseId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['cannedResponses'],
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
      listConversations: build.query({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            q: queryArg.q,
            platform: queryArg.platform,
            status: queryArg.status,
            assignee: queryArg.assignee,
            customerId: queryArg.customerId,
            unread: queryArg.unread,
            needsReply: queryArg.needsReply,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['conversations'],
      }),
      getInboxSummary: build.query({
        query: () => ({ url: `/conversations/summary` }),
        providesTags: ['conversations'],
      }),
      getConversation: build.query({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        }),
        providesTags: ['conversations'],
      }),
      updateConversation: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
          method: 'PATCH',
          body: queryArg.conversationUpdate,
        }),
        invalidatesTags: ['conversations'],
      }),
      markConversationRead: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read`,
          method: 'POST',
          body: queryArg.conversationReadMark,
        }),
        invalidatesTags: ['conversations'],
      }),
      markConversationUnread: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/unread`,
          method: 'POST',
        }),
        invalidatesTags: ['conversations'],
      }),
      getReadCursor: build.query({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read-cursor`,
        }),
        providesTags: ['conversations'],
      }),
      updateReadCursor: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read-cursor`,
          method: 'PUT',
          body: queryArg.readCursorUpdate,
        }),
        invalidatesTags: ['conversations'],
      }),
      reportTyping: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/typing`,
          method: 'POST',
        }),
        invalidatesTags: ['conversations'],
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
      deleteCustomer: build.mutation({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['customers'],
      }),
      mergeCustomers: build.mutation({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}/merge`,
          method: 'POST',
          body: queryArg.customerMerge,
        }),
        invalidatesTags: ['customers'],
      }),
      createDraft: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/draft`,
          method: 'POST',
        }),
        invalidatesTags: ['drafts'],
      }),
      getAiVoice: build.query({
        query: () => ({ url: `/ai-voice` }),
        providesTags: ['aiVoice'],
      }),
      updateAiVoice: build.mutation({
        query: (queryArg) => ({
          url: `/ai-voice`,
          method: 'PUT',
          body: queryArg.aiVoiceUpdate,
        }),
        invalidatesTags: ['aiVoice'],
      }),
      listForms: build.query({
        query: () => ({ url: `/forms` }),
        providesTags: ['forms'],
      }),
      createForm: build.mutation({
        query: (queryArg) => ({
          url: `/forms`,
          method: 'POST',
          body: queryArg.formDefinition,
        }),
        invalidatesTags: ['forms'],
      }),
      getForm: build.query({
        query: (queryArg) => ({
          url: `/forms/${encodeURIComponent(String(queryArg.formId))}`,
        }),
        providesTags: ['forms'],
      }),
      updateForm: build.mutation({
        query: (queryArg) => ({
          url: `/forms/${encodeURIComponent(String(queryArg.formId))}`,
          method: 'PUT',
          body: queryArg.formUpdate,
        }),
        invalidatesTags: ['forms'],
      }),
      deleteForm: build.mutation({
        query: (queryArg) => ({
          url: `/forms/${encodeURIComponent(String(queryArg.formId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['forms'],
      }),
      listFormSubmissions: build.query({
        query: (queryArg) => ({
          url: `/forms/${encodeURIComponent(String(queryArg.formId))}/submissions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['forms'],
      }),
      listInvitations: build.query({
        query: () => ({ url: `/invitations` }),
        providesTags: ['invitations'],
      }),
      sendInvitation: build.mutation({
        query: (queryArg) => ({
          url: `/invitations`,
          method: 'POST',
          body: queryArg.invitationCreate,
        }),
        invalidatesTags: ['invitations'],
      }),
      revokeInvitation: build.mutation({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invitations'],
      }),
      listMembers: build.query({
        query: () => ({ url: `/members` }),
        providesTags: ['members'],
      }),
      changeMemberRole: build.mutation({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: 'PATCH',
          body: queryArg.memberUpdate,
        }),
        invalidatesTags: ['members'],
      }),
      removeMember: build.mutation({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['members'],
      }),
      transferOwnership: build.mutation({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/ownership`,
          method: 'POST',
        }),
        invalidatesTags: ['members', 'profile'],
      }),
      listMessages: build.query({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          params: {
            around: queryArg.around,
            after: queryArg.after,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['messages'],
      }),
      sendMessage: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          method: 'POST',
          body: queryArg.messageCreate,
        }),
        invalidatesTags: ['messages'],
      }),
      retryMessage: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages/${encodeURIComponent(String(queryArg.messageId))}/retry`,
          method: 'POST',
        }),
        invalidatesTags: ['messages'],
      }),
      cancelScheduledMessage: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages/${encodeURIComponent(String(queryArg.messageId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['messages'],
      }),
      deleteMessage: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages/${encodeURIComponent(String(queryArg.messageId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['messages'],
      }),
      createInternalNote: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/notes`,
          method: 'POST',
          body: queryArg.internalNoteCreate,
        }),
        invalidatesTags: ['messages'],
      }),
      startMetaLogin: build.mutation({
        query: (queryArg) => ({
          url: `/meta-logins`,
          method: 'POST',
          body: queryArg.metaLoginCreate,
        }),
        invalidatesTags: ['meta-logins'],
      }),
      completeMetaLogin: build.mutation({
        query: (queryArg) => ({
          url: `/meta-logins/results`,
          method: 'POST',
          body: queryArg.metaLoginResult,
        }),
        invalidatesTags: ['meta-logins'],
      }),
      connectLoginAccount: build.mutation({
        query: (queryArg) => ({
          url: `/meta-logins/${encodeURIComponent(String(queryArg.loginId))}/connections`,
          method: 'POST',
          body: queryArg.accountSelection,
        }),
        invalidatesTags: ['connections'],
      }),
      getNoticeSettings: build.query({
        query: () => ({ url: `/notice-settings` }),
        providesTags: ['notice-settings'],
      }),
      updateNoticeSettings: build.mutation({
        query: (queryArg) => ({
          url: `/notice-settings`,
          method: 'PUT',
          body: queryArg.noticeSettingsUpdate,
        }),
        invalidatesTags: ['notice-settings'],
      }),
      checkNoticeTemplates: build.mutation({
        query: () => ({
          url: `/notice-settings/template-checks`,
          method: 'POST',
        }),
        invalidatesTags: ['notice-settings'],
      }),
      listUnreachedCustomers: build.query({
        query: (queryArg) => ({
          url: `/unreached-customers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['unreached-customers'],
      }),
      listUnreachedAttendees: build.query({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/unreached-customers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['unreached-customers'],
      }),
      listNotifications: build.query({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      countUnreadNotifications: build.query({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation({
        query: () => ({ url: `/notifications/read`, method: 'POST' }),
        invalidatesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      listSessionAlerts: build.query({
        query: () => ({ url: `/session-alerts` }),
        providesTags: ['sessionAlerts'],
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
      leaveWorkspace: build.mutation({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['profile'],
      }),
      addPushToken: build.mutation({
        query: (queryArg) => ({
          url: `/me/push-tokens`,
          method: 'POST',
          body: queryArg.pushTokenCreate,
        }),
        invalidatesTags: ['profile'],
      }),
      getRoster: build.query({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/roster`,
        }),
        providesTags: ['roster', 'sessions'],
      }),
      createRosterBlock: build.mutation({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/roster`,
          method: 'POST',
          body: queryArg.rosterBlockWrite,
        }),
        invalidatesTags: ['roster'],
      }),
      copyRosterDay: build.mutation({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/roster/copy`,
          method: 'POST',
          body: queryArg.rosterDayCopy,
        }),
        invalidatesTags: ['roster'],
      }),
      updateRosterBlock: build.mutation({
        query: (queryArg) => ({
          url: `/roster-blocks/${encodeURIComponent(String(queryArg.blockId))}`,
          method: 'PUT',
          body: queryArg.rosterBlockWrite,
        }),
        invalidatesTags: ['roster'],
      }),
      deleteRosterBlock: build.mutation({
        query: (queryArg) => ({
          url: `/roster-blocks/${encodeURIComponent(String(queryArg.blockId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['roster'],
      }),
      createAvailabilityException: build.mutation({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/availability-exceptions`,
          method: 'POST',
          body: queryArg.availabilityExceptionWrite,
        }),
        invalidatesTags: ['roster'],
      }),
      updateAvailabilityException: build.mutation({
        query: (queryArg) => ({
          url: `/availability-exceptions/${encodeURIComponent(String(queryArg.exceptionId))}`,
          method: 'PUT',
          body: queryArg.availabilityExceptionWrite,
        }),
        invalidatesTags: ['roster'],
      }),
      deleteAvailabilityException: build.mutation({
        query: (queryArg) => ({
          url: `/availability-exceptions/${encodeURIComponent(String(queryArg.exceptionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['roster'],
      }),
      listServices: build.query({
        query: () => ({ url: `/services` }),
        providesTags: ['services'],
      }),
      createService: build.mutation({
        query: (queryArg) => ({
          url: `/services`,
          method: 'POST',
          body: queryArg.serviceCreate,
        }),
        invalidatesTags: ['services'],
      }),
      updateService: build.mutation({
        query: (queryArg) => ({
          url: `/services/${encodeURIComponent(String(queryArg.serviceId))}`,
          method: 'PATCH',
          body: queryArg.serviceUpdate,
        }),
        invalidatesTags: ['services'],
      }),
      listSessions: build.query({
        query: (queryArg) => ({
          url: `/sessions`,
          params: {
            start: queryArg.start,
            end: queryArg.end,
            staffId: queryArg.staffId,
            includeCancelled: queryArg.includeCancelled,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['sessions'],
      }),
      createSession: build.mutation({
        query: (queryArg) => ({
          url: `/sessions`,
          method: 'POST',
          body: queryArg.sessionCreate,
        }),
        invalidatesTags: ['sessions'],
      }),
      getSession: build.query({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
        }),
        providesTags: ['sessions'],
      }),
      updateSession: build.mutation({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: 'PUT',
          body: queryArg.sessionUpdate,
        }),
        invalidatesTags: ['sessions'],
      }),
      cancelSession: build.mutation({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/cancel`,
          method: 'POST',
          body: queryArg.cancellation,
        }),
        invalidatesTags: ['sessions'],
      }),
      listMemberSessions: build.query({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/sessions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['sessions'],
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
      listChanges: build.query({
        query: (queryArg) => ({
          url: `/sync`,
          params: {
            since: queryArg.since,
          },
        }),
        providesTags: ['sync'],
      }),
      listTeamChannels: build.query({
        query: () => ({ url: `/team-channels` }),
        providesTags: ['teamChannels'],
      }),
      createTeamChannel: build.mutation({
        query: (queryArg) => ({
          url: `/team-channels`,
          method: 'POST',
          body: queryArg.teamChannelCreate,
        }),
        invalidatesTags: ['teamChannels'],
      }),
      updateTeamChannel: build.mutation({
        query: (queryArg) => ({
          url: `/team-channels/${encodeURIComponent(String(queryArg.channelId))}`,
          method: 'PATCH',
          body: queryArg.teamChannelUpdate,
        }),
        invalidatesTags: ['teamChannels'],
      }),
      markTeamChannelRead: build.mutation({
        query: (queryArg) => ({
          url: `/team-channels/${encodeURIComponent(String(queryArg.channelId))}/read-cursor`,
          method: 'PUT',
          body: queryArg.teamChannelCursorUpdate,
        }),
        invalidatesTags: ['teamMessages'],
      }),
      listTeamMessages: build.query({
        query: (queryArg) => ({
          url: `/team-channels/${encodeURIComponent(String(queryArg.channelId))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['teamMessages'],
      }),
      sendTeamMessage: build.mutation({
        query: (queryArg) => ({
          url: `/team-channels/${encodeURIComponent(String(queryArg.channelId))}/messages`,
          method: 'POST',
          body: queryArg.teamMessageCreate,
        }),
        invalidatesTags: ['teamMessages'],
      }),
      listTemplates: build.query({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}/templates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['templates'],
      }),
      sendTemplate: build.mutation({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/template-messages`,
          method: 'POST',
          body: queryArg.templateMessageCreate,
        }),
        invalidatesTags: ['template-messages'],
      }),
      startConversation: build.mutation({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}/template-messages`,
          method: 'POST',
          body: queryArg.firstMessageCreate,
        }),
        invalidatesTags: ['template-messages'],
      }),
      addWaitlistEntry: build.mutation({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/waitlist`,
          method: 'POST',
          body: queryArg.bookingCreate,
        }),
        invalidatesTags: ['sessions'],
      }),
      removeWaitlistEntry: build.mutation({
        query: (queryArg) => ({
          url: `/waitlist-entries/${encodeURIComponent(String(queryArg.entryId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['sessions'],
      }),
      bookWaitlistEntry: build.mutation({
        query: (queryArg) => ({
          url: `/waitlist-entries/${encodeURIComponent(String(queryArg.entryId))}/book`,
          method: 'POST',
        }),
        invalidatesTags: ['sessions'],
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
      updateWorkspace: build.mutation({
        query: (queryArg) => ({
          url: `/workspaces/current`,
          method: 'PUT',
          body: queryArg.workspaceUpdate,
        }),
        invalidatesTags: ['workspaces'],
      }),
      deleteWorkspace: build.mutation({
        query: (queryArg) => ({
          url: `/workspaces/current/deletion`,
          method: 'POST',
          body: queryArg.workspaceDeletion,
        }),
        invalidatesTags: ['workspaces'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export const {
  useGetPasswordStatusQuery,
  useSetPasswordMutation,
  useListReceivedInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useUploadAttachmentMutation,
  useGetAttachmentQuery,
  useListFileRulesQuery,
  useLogInWithPasswordMutation,
  useRequestLoginCodeMutation,
  useLogInWithCodeMutation,
  useRefreshAccessTokenMutation,
  useLogOutMutation,
  useListStaffAvailabilityQuery,
  usePreviewSeriesMutation,
  useListOpenSlotsQuery,
  useBookFreeTimeMutation,
  useListSessionBookingsQuery,
  useCreateBookingMutation,
  useBookRemainingSessionsMutation,
  useUpdateBookingMutation,
  useUpdateAttendanceMutation,
  useCancelBookingMutation,
  useMoveBookingMutation,
  useListCustomerBookingsQuery,
  useGetCustomerBookingSummaryQuery,
  useListCannedResponsesQuery,
  useCreateCannedResponseMutation,
  useUpdateCannedResponseMutation,
  useDeleteCannedResponseMutation,
  useListConnectionsQuery,
  useCreateConnectionMutation,
  useDisconnectConnectionMutation,
  useListConversationsQuery,
  useGetInboxSummaryQuery,
  useGetConversationQuery,
  useUpdateConversationMutation,
  useMarkConversationReadMutation,
  useMarkConversationUnreadMutation,
  useGetReadCursorQuery,
  useUpdateReadCursorMutation,
  useReportTypingMutation,
  useCreateCustomerImportMutation,
  useStartCustomerImportMutation,
  useGetCustomerImportQuery,
  useExportCustomersMutation,
  useListCustomersQuery,
  useCreateCustomerMutation,
  useCountCustomersQuery,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
  useDeleteCustomerMutation,
  useMergeCustomersMutation,
  useCreateDraftMutation,
  useGetAiVoiceQuery,
  useUpdateAiVoiceMutation,
  useListFormsQuery,
  useCreateFormMutation,
  useGetFormQuery,
  useUpdateFormMutation,
  useDeleteFormMutation,
  useListFormSubmissionsQuery,
  useListInvitationsQuery,
  useSendInvitationMutation,
  useRevokeInvitationMutation,
  useListMembersQuery,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
  useTransferOwnershipMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useRetryMessageMutation,
  useCancelScheduledMessageMutation,
  useDeleteMessageMutation,
  useCreateInternalNoteMutation,
  useStartMetaLoginMutation,
  useCompleteMetaLoginMutation,
  useConnectLoginAccountMutation,
  useGetNoticeSettingsQuery,
  useUpdateNoticeSettingsMutation,
  useCheckNoticeTemplatesMutation,
  useListUnreachedCustomersQuery,
  useListUnreachedAttendeesQuery,
  useListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useListSessionAlertsQuery,
  useGetCurrentMemberQuery,
  useUpdateCurrentMemberMutation,
  useLeaveWorkspaceMutation,
  useAddPushTokenMutation,
  useGetRosterQuery,
  useCreateRosterBlockMutation,
  useCopyRosterDayMutation,
  useUpdateRosterBlockMutation,
  useDeleteRosterBlockMutation,
  useCreateAvailabilityExceptionMutation,
  useUpdateAvailabilityExceptionMutation,
  useDeleteAvailabilityExceptionMutation,
  useListServicesQuery,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useListSessionsQuery,
  useCreateSessionMutation,
  useGetSessionQuery,
  useUpdateSessionMutation,
  useCancelSessionMutation,
  useListMemberSessionsQuery,
  useListStickersQuery,
  useUploadStickerMutation,
  useRemoveStickerMutation,
  useListChangesQuery,
  useListTeamChannelsQuery,
  useCreateTeamChannelMutation,
  useUpdateTeamChannelMutation,
  useMarkTeamChannelReadMutation,
  useListTeamMessagesQuery,
  useSendTeamMessageMutation,
  useListTemplatesQuery,
  useSendTemplateMutation,
  useStartConversationMutation,
  useAddWaitlistEntryMutation,
  useRemoveWaitlistEntryMutation,
  useBookWaitlistEntryMutation,
  useListWorkspacesQuery,
  useCreateWorkspaceMutation,
  useGetCurrentWorkspaceQuery,
  useUpdateWorkspaceMutation,
  useDeleteWorkspaceMutation,
} = injectedRtkApi;
