import type { ScreenDefinitions } from '../screenDefinition';

export type DiscoverRoutes = {
  BreweryDetail: { breweryId: string };
};

export const discoverScreens: ScreenDefinitions<DiscoverRoutes> = {};
