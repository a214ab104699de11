import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Brewery } from '../../lib/api/generated/endpoints';
import type { MapPin } from '../../services/nativeViews';
import { useServices } from '../../services/ServicesContext';
import type { Locality } from '../../utils/localities';
import { getBoundsOf } from '../../utils/mapBounds';
import { Surface } from '../common/Surface';
import { useStableBounds } from '../map/useStableBounds';

interface TripMapProps {
  endpoints: Locality[];
  /** In travel order. */
  selectedBreweries: Brewery[];
}

export function TripMap({ endpoints, selectedBreweries }: TripMapProps) {
  const { t } = useTranslation('discover');
  const { PinMap } = useServices().views;
  const focusBounds = useStableBounds(getBoundsOf([...endpoints, ...selectedBreweries]));
  const endpointPins = endpoints.map<MapPin>((endpoint, index) => ({
    id: `endpoint-${index}`,
    kind: 'visitor',
    position: endpoint,
    accessibilityLabel: endpoint.name,
  }));
  const stopPins = selectedBreweries.map<MapPin>((brewery, index) => ({
    id: brewery.id,
    kind: 'default',
    position: brewery,
    text: String(index + 1),
    accessibilityLabel: brewery.name,
  }));
  return (
    <Surface padding="none" style={styles.map}>
      <PinMap
        accessibilityLabel={t('trip.map')}
        pins={[...endpointPins, ...stopPins]}
        line={endpoints}
        focusBounds={focusBounds}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({ map: { height: 160 } });
