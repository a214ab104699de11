import { v4 as createUuid } from 'uuid';
import type { Event } from '../../../src/lib/api/generated/endpoints';
import type { CoreRecords } from './coreRecords';
import { findOrRefuse, type Handlers } from './handlerTypes';

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: createUuid(),
    title: 'Barrel release night',
    description: 'The cellar opens for this year’s blend.',
    kind: 'brewery',
    breweryId: 'grackle',
    venue: 'Grackle & Grain, Austin',
    lat: 30.2601,
    lng: -97.7148,
    region: 'Central Texas',
    timeZone: 'America/Chicago',
    startsAt: '2027-01-16T23:00:00Z',
    endsAt: '2027-01-17T04:00:00Z',
    archived: false,
    ...overrides,
  };
}

export function createEventResource(_core: CoreRecords) {
  const events: Event[] = [];
  const handlers: Handlers = {
    listEvents: () => ({ items: events.filter(event => !event.archived) }),
    listAdminEvents: () => ({ items: events }),
    createEvent({ body }) {
      events.unshift(buildEvent({ breweryId: undefined, ...body }));
      return events[0];
    },
    updateEvent: ({ id, body }) => Object.assign(findOrRefuse(events, id), body),
    setEventArchived: ({ id, body }) => Object.assign(findOrRefuse(events, id), body),
  };
  return { handlers, events };
}
