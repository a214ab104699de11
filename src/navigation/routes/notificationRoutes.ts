import type { ScreenDefinitions } from '../screenDefinition';

export type NotificationRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenDefinitions<NotificationRoutes> = {};
