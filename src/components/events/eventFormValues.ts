import type { Event, EventInput, EventKind, Region } from '../../lib/api/generated/endpoints';
import type { Position } from '../../utils/distance';
import {
  getTimeAfterDays,
  toPeriod,
  toPeriodValues,
  type PeriodValues,
} from '../form/PeriodFields';

/** An empty string stands for an optional field without a value. */
export interface EventFormValues extends PeriodValues {
  kind: EventKind;
  title: string;
  description: string;
  breweryId: string;
  venue: string;
  position: Position | null;
  region: Region | '';
  ticketUrl: string;
  photoUrl: string;
}

export function getBlankEventValues(): EventFormValues {
  return {
    kind: 'brewery',
    title: '',
    description: '',
    breweryId: '',
    venue: '',
    position: null,
    region: '',
    ticketUrl: '',
    photoUrl: '',
    startsAt: getTimeAfterDays(1, 17),
    endsAt: getTimeAfterDays(1, 21),
    timeZone: 'America/Chicago',
  };
}

export function toEventFormValues(event: Event): EventFormValues {
  return {
    kind: event.kind,
    title: event.title,
    description: event.description,
    breweryId: event.breweryId ?? '',
    venue: event.venue,
    position: { lat: event.lat, lng: event.lng },
    region: event.region,
    ticketUrl: event.ticketUrl ?? '',
    photoUrl: event.photoUrl ?? '',
    ...toPeriodValues(event, event.timeZone),
  };
}

export function toEventInput({ position, ...values }: EventFormValues): EventInput {
  if (!position) {
    throw new Error('toEventInput requires a position');
  }
  return {
    ...values,
    ...toPeriod(values),
    lat: position.lat,
    lng: position.lng,
    breweryId: values.breweryId || undefined,
    region: values.region || undefined,
  };
}
