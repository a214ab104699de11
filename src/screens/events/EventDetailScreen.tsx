import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { EventDetails } from '../../components/events/EventDetails';
import { useUpcomingEvents } from '../../components/events/useUpcomingEvents';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useListEventsQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function EventDetailScreen({ route }: RouteProps<'EventDetail'>) {
  const { t } = useTranslation('events');
  const { openUrl } = useExternalLinks();
  const { query, events, now } = useUpcomingEvents();
  const event = events.find(({ id }) => id === route.params.eventId);
  const ticketUrl = event?.ticketUrl;
  return (
    <ScreenFrame
      title={t('detail.title')}
      onRefresh={query.refetch}
      footer={
        ticketUrl ? (
          <Button label={t('detail.tickets')} icon={Ticket} onPress={() => openUrl(ticketUrl)} />
        ) : null
      }
    >
      {event ? (
        <>
          <OfflineBanner />
          <EventDetails event={event} hasStarted={Date.parse(event.startsAt) <= now} />
        </>
      ) : (
        <MissingEventView />
      )}
    </ScreenFrame>
  );
}

/** Refetches first, because a notification can link to an event that is newer than the cache. */
function MissingEventView() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const query = useListEventsQuery(undefined, { refetchOnMountOrArgChange: true });
  if (query.isFetching) {
    return <Skeleton heroHeight={180} rowCount={2} />;
  }
  if (query.error) {
    return <ErrorView error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyView
      icon={CalendarX}
      title={t('detail.unavailableTitle')}
      message={t('detail.unavailableMessage')}
      action={{
        label: t('detail.browse'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
      }}
    />
  );
}
