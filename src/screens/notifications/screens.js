import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
