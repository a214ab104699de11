import { memo } from 'react';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatDistance } from '../../utils/distance';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/Layout';
import { Surface } from '../common/Surface';
import { BrewerySummary } from './BrewerySummary';

interface BreweryRowProps {
  brewery: Brewery;
  distanceMeters?: number;
}

/** Opens Brewery Detail. */
export const BreweryRow = memo(({ brewery, distanceMeters }: BreweryRowProps) => {
  const navigation = useAppNavigation();
  return (
    <Surface
      padding="md"
      testID="discover-brewery-row"
      onPress={() => navigation.navigate('BreweryDetail', { breweryId: brewery.id })}
      style={layoutStyles.row}
    >
      <IconTile id={brewery.id} photoUrl={brewery.photoUrl} />
      <BrewerySummary
        brewery={brewery}
        distanceText={distanceMeters === undefined ? undefined : formatDistance(distanceMeters)}
      />
    </Surface>
  );
});
