import { useTranslation } from 'react-i18next';
import type { MapPin, MapProps } from '../../services/nativeViews';
import { useServices } from '../../services/ServicesContext';
import type { Position } from '../../utils/distance';
import { getBoundsOf, type MapBounds } from '../../utils/mapBounds';

export interface PinContext {
  /** Draws a circle around the pin. */
  radiusMeters?: number;
  /** Shown for reference, such as the position that a visitor recorded. */
  extraPins?: MapPin[];
  /** Where the map opens while there is no pin. */
  initialCenter?: Position;
}

const pinSpanMeters = 450;
const initialCenterSpanMeters = 8000;

export function getPinBounds(
  position: Position | undefined,
  { extraPins = [], initialCenter }: PinContext,
): MapBounds {
  const extraPositions = extraPins.map(pin => pin.position);
  if (position) {
    return getBoundsOf([position, ...extraPositions], pinSpanMeters);
  }
  return getBoundsOf(initialCenter ? [initialCenter] : extraPositions, initialCenterSpanMeters);
}

interface PinPositionMapProps
  extends Pick<MapProps, 'focusBounds' | 'isInteractive' | 'onMapPress'> {
  position: Position | undefined;
  context: PinContext;
}

/** The map of `PinField` and of its editor. */
export function PinPositionMap({ position, context, ...mapProps }: PinPositionMapProps) {
  const { t } = useTranslation('map');
  const { PinMap } = useServices().views;
  const { radiusMeters, extraPins = [] } = context;
  const editedPins: MapPin[] = position
    ? [{ id: 'edited-pin', position, kind: 'default', accessibilityLabel: t('pin.marker') }]
    : [];
  return (
    <PinMap
      accessibilityLabel={t('pin.map')}
      pins={[...editedPins, ...extraPins]}
      circle={position && radiusMeters ? { center: position, radiusMeters } : undefined}
      {...mapProps}
    />
  );
}
