import { useTranslation } from 'react-i18next';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { TrailStop } from '../../lib/api/generated/endpoints';
import type { MapPin, MapProps } from '../../services/nativeViews';
import { useServices } from '../../services/ServicesContext';
import { getBoundsOf } from '../../utils/mapBounds';
import { useStableBounds } from '../map/useStableBounds';

interface TrailMapProps extends Pick<MapProps, 'isInteractive' | 'onPinPress'> {
  stops: TrailStop[];
  selectedBreweryId?: string;
}

/** Numbered pins joined by straight lines. A pin's ID is its brewery's. */
export function TrailMap({ stops, selectedBreweryId, ...mapProps }: TrailMapProps) {
  const { t } = useTranslation('trails');
  const { PinMap } = useServices().views;
  const stamps = useStampsByBreweryId();
  const focusBounds = useStableBounds(getBoundsOf(stops));
  const pins = stops.map(
    ({ breweryId, name, lat, lng }, index): MapPin => ({
      id: breweryId,
      position: { lat, lng },
      kind: stamps.has(breweryId) ? 'stamped' : 'default',
      text: String(index + 1),
      accessibilityLabel: t('map.pin', { number: index + 1, name }),
      isSelected: breweryId === selectedBreweryId,
    }),
  );
  return (
    <PinMap
      accessibilityLabel={t('map.title')}
      pins={pins}
      line={pins.map(pin => pin.position)}
      focusBounds={focusBounds}
      {...mapProps}
    />
  );
}
