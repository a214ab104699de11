import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrailStop } from '../../lib/api/generated/endpoints';
import { layoutStyles } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Surface } from '../common/Surface';
import { DirectionsButton, StopRow } from './StopRow';
import { TrailMap } from './TrailMap';

/** The trail's map at full height, with the selected pin's stop under it. `stops` is not empty. */
export function TrailMapSheet({ stops, onClose }: { stops: TrailStop[]; onClose(): void }) {
  const { t } = useTranslation('trails');
  const [pressedBreweryId, setPressedBreweryId] = useState<string>();
  const selectedStop = stops.find(stop => stop.breweryId === pressedBreweryId) ?? stops[0];
  return (
    <Sheet title={t('map.title')} layout="fixed" onClose={onClose}>
      <Surface padding="none" style={layoutStyles.fill}>
        <TrailMap
          stops={stops}
          selectedBreweryId={selectedStop.breweryId}
          isInteractive
          onPinPress={setPressedBreweryId}
        />
      </Surface>
      <StopRow stops={stops} index={stops.indexOf(selectedStop)}>
        <DirectionsButton stop={selectedStop} />
      </StopRow>
    </Sheet>
  );
}
