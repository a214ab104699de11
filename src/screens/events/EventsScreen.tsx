import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Skeleton } from '../../components/common/Skeleton';
import { EventFilterChips, type EventFilter } from '../../components/events/EventFilterChips';
import { EventListItem } from '../../components/events/EventListItem';
import { useUpcomingEvents } from '../../components/events/useUpcomingEvents';
import type { Event } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { spacing } from '../../styles/metrics';
import { getSectionTitle } from '../../utils/eventSchedule';

/** A row without an event is a section's heading, and its `id` is the title. */
interface CalendarRow {
  id: string;
  event?: Event;
}

const defaultFilter: EventFilter = { kind: 'all', region: 'all' };

function buildRows(events: Event[], { kind, region }: EventFilter, now: number): CalendarRow[] {
  const matchingEvents = events
    .filter(event => kind === 'all' || event.kind === kind)
    .filter(event => region === 'all' || event.region === region);
  const rowsByTitle = new Map<string, CalendarRow[]>();
  for (const event of matchingEvents) {
    const title = getSectionTitle(event, now);
    const sectionRows = rowsByTitle.get(title) ?? [{ id: title }];
    sectionRows.push({ id: event.id, event });
    rowsByTitle.set(title, sectionRows);
  }
  return [...rowsByTitle.values()].flat();
}

export function EventsScreen() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { query, events, now } = useUpcomingEvents();
  const [filter, setFilter] = useState(defaultFilter);
  const rows = useMemo(() => buildRows(events, filter, now), [events, filter, now]);

  function renderRow({ id, event }: CalendarRow, index: number) {
    return event ? (
      <EventListItem
        event={event}
        hasCover={event.kind === 'festival'}
        onPress={() => navigation.navigate('EventDetail', { eventId: id })}
      />
    ) : (
      <View style={index > 0 && styles.laterHeading}>
        <SectionHeading title={id} />
      </View>
    );
  }

  const emptyView =
    events.length > 0 ? (
      <EmptyView
        icon={SearchX}
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{
          label: t('noMatches.action'),
          variant: 'outline',
          onPress: () => setFilter(defaultFilter),
        }}
      />
    ) : (
      <EmptyView
        icon={CalendarDays}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        }}
      />
    );

  return (
    <ScreenFrame title={t('title')} leading="none" layout="fixed">
      <OfflineBanner />
      <EventFilterChips filter={filter} onChange={setFilter} />
      <QueryList
        // A new key scrolls the list back to the top.
        key={`${filter.kind} ${filter.region}`}
        query={query}
        items={rows}
        getItemType={row => row.event?.kind ?? 'heading'}
        renderItem={renderRow}
        skeleton={<Skeleton heroHeight={220} rowCount={4} />}
        emptyView={emptyView}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ laterHeading: { paddingTop: spacing.sm } });
