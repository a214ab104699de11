import Clock from 'lucide-react-native/icons/clock';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { Brewery, BreweryDirectory } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { selectHasPendingCheckIn } from '../../store/checkInQueueSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/metrics';
import { measureMeters, type Position } from '../../utils/distance';
import { millisecondsPerMinute } from '../../utils/timeZone';
import { StampedMark } from '../brewery/StampedMark';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, layoutStyles, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

interface NearbyCheckInsProps {
  directory: BreweryDirectory;
  position: Position;
  /** Unlike unmounting, hiding keeps the cards and the result of measuring the whole directory. */
  isHidden: boolean;
}

/** A "You're here" card for each brewery within check-in range of `position`, nearest first. */
export function NearbyCheckIns({ directory, position, isHidden }: NearbyCheckInsProps) {
  const { maxDistanceM, intervalHours } = directory.checkInRules;
  const breweries = useMemo(
    () =>
      directory.items
        .filter(brewery => measureMeters(position, brewery) <= maxDistanceM)
        .sort((first, second) => measureMeters(position, first) - measureMeters(position, second)),
    [directory.items, position, maxDistanceM],
  );
  if (breweries.length === 0) {
    return null;
  }
  return (
    <Column style={isHidden && styles.hidden}>
      {breweries.map(brewery => (
        <NearbyCard key={brewery.id} brewery={brewery} intervalHours={intervalHours} />
      ))}
    </Column>
  );
}

function useVisitStatus(breweryId: string, intervalHours: number) {
  const stamp = useStampsByBreweryId().get(breweryId);
  const hasPendingCheckIn = useAppSelector(state => selectHasPendingCheckIn(state, breweryId));
  const intervalStartMs =
    useNow(millisecondsPerMinute) - intervalHours * 60 * millisecondsPerMinute;
  if (hasPendingCheckIn) {
    return 'queued';
  }
  if (!stamp) {
    return 'newStamp';
  }
  return Date.parse(stamp.stampedAt) > intervalStartMs ? 'justStamped' : 'repeatVisit';
}

interface NearbyCardProps {
  brewery: Brewery;
  intervalHours: number;
}

const NearbyCard = memo(({ brewery, intervalHours }: NearbyCardProps) => {
  const { t } = useTranslation(['discover', 'brewery']);
  const navigation = useAppNavigation();
  const status = useVisitStatus(brewery.id, intervalHours);
  const canCheckIn = status === 'newStamp' || status === 'repeatVisit';
  const isStacked = useIsLargeText() && canCheckIn;
  return (
    <Surface variant="brand" padding="none" style={styles.card}>
      <Row gap="md" wrap={isStacked}>
        <Column gap="none" style={isStacked ? styles.fullWidth : layoutStyles.fill}>
          <AppText variant="caption" color="textMuted">
            {t(`here.${status}`)}
          </AppText>
          <AppText variant="subheading" numberOfLines={2}>
            {brewery.name}
          </AppText>
        </Column>
        {status === 'queued' && <Icon icon={Clock} size={26} color="pointsText" />}
        {status === 'justStamped' && <StampedMark />}
        {canCheckIn && (
          <Button
            label={t('brewery:checkIn')}
            accessibilityLabel={t('here.checkInAt', { name: brewery.name })}
            size="small"
            onPress={() => navigation.navigate('CheckIn', { breweryId: brewery.id })}
            style={isStacked && styles.fullWidth}
          />
        )}
      </Row>
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  fullWidth: { width: '100%' },
  hidden: { display: 'none' },
});
