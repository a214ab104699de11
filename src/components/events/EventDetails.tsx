import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { Brewery, Event } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../styles/metrics';
import { formatDate, formatDateTime } from '../../utils/dateFormat';
import { formatTimeRange, isMultiDay } from '../../utils/eventSchedule';
import { getBoundsOf } from '../../utils/mapBounds';
import { joinDetails } from '../../utils/text';
import { Cover } from '../artwork/Cover';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { ReminderButton } from './ReminderButton';

const mapSpanMeters = 3000;

export function EventDetails({ event, hasStarted }: { event: Event; hasStarted: boolean }) {
  const { t } = useTranslation('events');
  const { openDirections } = useExternalLinks();
  const host = useBreweriesById().get(event.breweryId ?? '');
  const { startsAt, endsAt, timeZone, venue, lat, lng } = event;
  return (
    <>
      <Cover id={event.id} photoUrl={event.photoUrl} style={styles.cover} />
      <Column gap="sm">
        <AppText variant="heading" role="heading">
          {event.title}
        </AppText>
        <Row wrap>
          <Tag
            label={t(`kinds.${event.kind}`)}
            tone={event.kind === 'festival' ? 'points' : 'primary'}
          />
          {hasStarted && <Tag label={t('sections.now')} tone="success" />}
        </Row>
      </Column>
      <ListGroup>
        {isMultiDay(event) ? (
          <ListRow
            icon={CalendarDays}
            title={formatDateTime(startsAt, timeZone)}
            description={t('detail.until', { time: formatDateTime(endsAt, timeZone) })}
          />
        ) : (
          <ListRow
            icon={CalendarDays}
            title={formatDate(startsAt, 'weekdayMonthDay', timeZone)}
            description={formatTimeRange(event)}
          />
        )}
        <ListRow icon={MapPin} title={venue} description={event.region} />
      </ListGroup>
      <Row wrap>
        <Button
          label={t('detail.directions')}
          icon={Navigation}
          variant="outline"
          size="small"
          onPress={() => openDirections({ name: venue, lat, lng })}
          style={styles.action}
        />
        {!hasStarted && <ReminderButton event={event} style={styles.action} />}
      </Row>
      {event.description !== '' && <AppText variant="bodySmall">{event.description}</AppText>}
      {host && <HostSection host={host} />}
      <VenueSection event={event} />
    </>
  );
}

function HostSection({ host }: { host: Brewery }) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <SectionHeading title={t('detail.host')} />
      <ListGroup>
        <ListRow
          title={host.name}
          description={joinDetails(host.address, host.city)}
          leading={<IconTile id={host.id} photoUrl={host.photoUrl} size={48} />}
          onPress={() => navigation.navigate('BreweryDetail', { breweryId: host.id })}
        />
      </ListGroup>
    </Column>
  );
}

function VenueSection({ event: { id, venue, lat, lng } }: { event: Event }) {
  const { t } = useTranslation('events');
  const { PinMap } = useServices().views;
  const focusBounds = useMemo(() => getBoundsOf([{ lat, lng }], mapSpanMeters), [lat, lng]);
  return (
    <Column gap="sm">
      <SectionHeading title={t('detail.location')} />
      <Surface padding="none" style={styles.map}>
        <PinMap
          accessibilityLabel={t('detail.map', { venue })}
          pins={[{ id, position: { lat, lng }, kind: 'default', accessibilityLabel: venue }]}
          focusBounds={focusBounds}
        />
      </Surface>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { height: 180, borderRadius: radii.hero },
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
  map: { height: 180 },
});
