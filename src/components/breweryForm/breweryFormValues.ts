import type {
  Brewery,
  BreweryChanges,
  NewBrewery,
  WeeklyHours,
} from '../../lib/api/generated/endpoints';
import type { Position } from '../../utils/distance';
import type { RegionValues } from '../admin/RegionFields';

export interface BreweryFormValues extends RegionValues {
  name: string;
  address: string;
  city: string;
  zip: string;
  pin: Position | null;
  /** An object without days means that the hours are not listed. */
  hours: WeeklyHours;
  description: string;
  phone: string;
  websiteUrl: string;
  photoUrl: string;
  isMember: boolean;
}

export function buildBreweryFormValues(brewery: Partial<Brewery>): BreweryFormValues {
  const { lat, lng } = brewery;
  return {
    name: brewery.name ?? '',
    address: brewery.address ?? '',
    city: brewery.city ?? '',
    zip: brewery.zip ?? '',
    pin: lat === undefined || lng === undefined ? null : { lat, lng },
    region: brewery.region ?? '',
    timeZone: brewery.timeZone ?? '',
    hours: brewery.hours ?? {},
    description: brewery.description ?? '',
    phone: brewery.phone ?? '',
    websiteUrl: brewery.websiteUrl ?? '',
    photoUrl: brewery.photoUrl ?? '',
    isMember: brewery.isMember ?? true,
  };
}

function toRequestFields({
  pin,
  region,
  timeZone,
  ...fields
}: Partial<BreweryFormValues>): BreweryChanges {
  return {
    ...fields,
    ...pin,
    region: region || undefined,
    timeZone: timeZone || undefined,
  };
}

export function toNewBrewery(id: string, values: BreweryFormValues): NewBrewery {
  const { name, city, pin } = values;
  if (!pin) {
    throw new Error('toNewBrewery requires values.pin');
  }
  return { ...toRequestFields(values), id, name, city, ...pin };
}

/** Returns only the edited fields, so that a save keeps what someone else changed meanwhile. */
export function toBreweryChanges(
  values: BreweryFormValues,
  initialValues: BreweryFormValues,
): BreweryChanges {
  const fieldNames = Object.keys(values) as (keyof BreweryFormValues)[];
  const editedEntries = fieldNames
    .filter(name => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]))
    .map(name => [name, values[name]]);
  return toRequestFields(Object.fromEntries(editedEntries));
}
