import type { ScreenDefinitions } from '../screenDefinition';

export type EventRoutes = {
  EventDetail: { eventId: string };
  AdminEvents: undefined;
};

export const eventScreens: ScreenDefinitions<EventRoutes> = {};
