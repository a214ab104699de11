import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Column } from '../common/Layout';
import { SectionHeading } from '../common/SectionHeading';
import { EventListItem } from './EventListItem';
import { useUpcomingEvents } from './useUpcomingEvents';

/** A section of Brewery Detail. It renders nothing when the brewery hosts no upcoming event. */
export function BreweryEvents({ breweryId }: { breweryId: string }) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const events = useUpcomingEvents().events.filter(event => event.breweryId === breweryId);
  if (events.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeading title={t('upcoming')} />
      {events.map(event => (
        <EventListItem
          key={event.id}
          event={event}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      ))}
    </Column>
  );
}
