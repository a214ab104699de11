import { BreweryDetailScreen } from '../../screens/discover/BreweryDetailScreen';
import { TripScreen } from '../../screens/discover/TripScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type DiscoverRoutes = {
  BreweryDetail: { breweryId: string };
  Trip: undefined;
};

export const discoverScreens: ScreenDefinitions<DiscoverRoutes> = {
  BreweryDetail: { component: BreweryDetailScreen, path: 'breweries/:breweryId' },
  Trip: { component: TripScreen },
};
