import type { Event } from '../../lib/api/generated/endpoints';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type EventRoutes = {
  EventDetail: { eventId: string };
  AdminEvents: undefined;
  AdminEventForm: { event: Event } | undefined;
};

export const eventScreens: ScreenDefinitions<EventRoutes> = {
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId' },
};
