import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TrailStop } from '../../lib/api/generated/endpoints';
import { radii } from '../../styles/metrics';
import { formatMiles } from '../../utils/distance';
import { measureRouteMeters } from '../../utils/route';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { TrailMap } from './TrailMap';
import { TrailMapSheet } from './TrailMapSheet';
import { useTrailProgress } from './useTrailProgress';

/** A trail's map and totals. The map takes no gestures, so the screen scrolls over it. */
export function TrailOverview({ stops }: { stops: TrailStop[] }) {
  const { t } = useTranslation('trails');
  const { stampedCount, stampableCount } = useTrailProgress(stops);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const openMap = () => setIsMapOpen(true);
  return (
    <Column>
      {/* Screen readers reach the pins, and open the map with the button below. */}
      <Surface
        role="none"
        accessible={false}
        tabIndex={-1}
        padding="none"
        onPress={openMap}
        style={styles.frame}
      >
        <View style={styles.map}>
          <TrailMap stops={stops} />
        </View>
      </Surface>
      <Row>
        <Row fill wrap justify="space-around">
          <Total value={String(stops.length)} label={t('totals.stops', { count: stops.length })} />
          <Total value={formatMiles(measureRouteMeters(stops))} label={t('totals.distance')} />
          <Total
            value={t('totals.progress', { stampedCount, stampableCount })}
            label={t('totals.stamped')}
          />
        </Row>
        <IconButton icon={Maximize} label={t('map.open')} color="primary" onPress={openMap} />
      </Row>
      {isMapOpen && <TrailMapSheet stops={stops} onClose={() => setIsMapOpen(false)} />}
    </Column>
  );
}

function Total({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible role="group" aria-label={`${value} ${label}`} gap="none" align="center">
      <AppText variant="subheading">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.hero },
  map: { height: 200, pointerEvents: 'none' },
});
