import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { Brewery, BreweryDirectory } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { spacing } from '../../styles/metrics';
import { measureMeters, type Position } from '../../utils/distance';
import { millisecondsPerMinute } from '../../utils/timeZone';
import { StampedMark } from '../brewery/StampedMark';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

interface NearbyCheckInsProps {
  directory: BreweryDirectory;
  position: Position;
}

/** A "You're here" card for each brewery within check-in range of `position`, nearest first. */
export function NearbyCheckIns({ directory, position }: NearbyCheckInsProps) {
  const { maxDistanceM, intervalHours } = directory.checkInRules;
  const breweries = useMemo(
    () =>
      directory.items
        .filter(brewery => measureMeters(position, brewery) <= maxDistanceM)
        .sort((first, second) => measureMeters(position, first) - measureMeters(position, second)),
    [directory.items, position, maxDistanceM],
  );
  return breweries.map(brewery => (
    <NearbyCard key={brewery.id} brewery={brewery} intervalHours={intervalHours} />
  ));
}

function NearbyCard({ brewery, intervalHours }: { brewery: Brewery; intervalHours: number }) {
  const { t } = useTranslation(['discover', 'brewery']);
  const navigation = useAppNavigation();
  const stamp = useStampsByBreweryId().get(brewery.id);
  const intervalStartMs =
    useNow(millisecondsPerMinute) - intervalHours * 60 * millisecondsPerMinute;
  const isJustStamped = stamp !== undefined && Date.parse(stamp.stampedAt) > intervalStartMs;
  const visitKind = stamp ? 'repeatVisit' : 'newStamp';
  return (
    <Surface variant="brand" padding="none" style={styles.card}>
      <Row gap="md">
        <Column fill gap="none">
          <AppText variant="caption" color="textMuted">
            {t(`here.${isJustStamped ? 'justStamped' : visitKind}`)}
          </AppText>
          <AppText variant="subheading" numberOfLines={2}>
            {brewery.name}
          </AppText>
        </Column>
        {isJustStamped ? (
          <StampedMark />
        ) : (
          <Button
            label={t('brewery:checkIn')}
            accessibilityLabel={t('here.checkInAt', { name: brewery.name })}
            size="small"
            onPress={() => navigation.navigate('CheckIn', { breweryId: brewery.id })}
            style={styles.button}
          />
        )}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  button: { maxWidth: '45%' },
});
