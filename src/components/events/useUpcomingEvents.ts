import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useListEventsQuery } from '../../lib/api/generated/endpoints';
import { millisecondsPerMinute } from '../../utils/timeZone';

/** The events by start time, without those that have ended since they loaded. */
export function useUpcomingEvents() {
  const query = useListEventsQuery();
  const now = useNow(millisecondsPerMinute);
  const events = useMemo(
    () => (query.data?.items ?? []).filter(event => Date.parse(event.endsAt) > now),
    [query.data, now],
  );
  return { query, events, now };
}
