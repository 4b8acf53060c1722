import { generatedApi } from './generated/endpoints';
import { definePagedQuery } from './pagedQuery';

export const notificationsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listNotificationPages: build.infiniteQuery(
      definePagedQuery(() => ({ url: '/notifications' }), { providesTags: ['notifications'] }),
    ),
  }),
});

export const { useListNotificationPagesInfiniteQuery } = notificationsApi;

/** Moves `notification` to the top of the cached feed, and refetches the unread count. */
export const applyNotification = (notification) => (dispatch) => {
  dispatch(
    notificationsApi.util.updateQueryData('listNotificationPages', undefined, ({ pages }) => {
      for (const page of pages) {
        page.items = page.items.filter(({ id }) => id !== notification.id);
      }
      pages[0].items.unshift(notification);
    }),
  );
  dispatch(notificationsApi.util.invalidateTags([{ type: 'notifications', id: 'count' }]));
};

// Invalidating the whole tag also matches this id.
notificationsApi.enhanceEndpoints({
  endpoints: { countUnreadNotifications: { providesTags: [{ type: 'notifications', id: 'count' }] } },
});
