import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type NotificationRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenDefinitions<NotificationRoutes> = {
  Notifications: { component: NotificationsScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
};
