import type { Event } from '../../lib/api/generated/endpoints';
import { AdminEventFormScreen } from '../../screens/events/AdminEventFormScreen';
import { AdminEventsScreen } from '../../screens/events/AdminEventsScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type EventRoutes = {
  EventDetail: { eventId: string };
  AdminEvents: undefined;
  AdminEventForm: { event: Event } | undefined;
};

export const eventScreens: ScreenDefinitions<EventRoutes> = {
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId' },
  AdminEvents: { component: AdminEventsScreen },
  AdminEventForm: { component: AdminEventFormScreen, slidesUp: true },
};
