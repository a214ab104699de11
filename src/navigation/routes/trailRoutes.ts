import { AdminFeaturedTrailScreen } from '../../screens/trails/AdminFeaturedTrailScreen';
import { AdminFeaturedTrailsScreen } from '../../screens/trails/AdminFeaturedTrailsScreen';
import { AdminNewFeaturedTrailScreen } from '../../screens/trails/AdminNewFeaturedTrailScreen';
import { FeaturedTrailScreen } from '../../screens/trails/FeaturedTrailScreen';
import { NewTrailScreen } from '../../screens/trails/NewTrailScreen';
import { TrailDetailScreen } from '../../screens/trails/TrailDetailScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type TrailRoutes = {
  TrailDetail: { trailId: string };
  NewTrail: { breweryIds?: string[]; suggestedName?: string } | undefined;
  FeaturedTrail: { trailId: string };
  AdminFeaturedTrails: undefined;
  AdminFeaturedTrail: { trailId: string };
  AdminNewFeaturedTrail: undefined;
};

export const trailScreens: ScreenDefinitions<TrailRoutes> = {
  TrailDetail: { component: TrailDetailScreen },
  NewTrail: { component: NewTrailScreen, slidesUp: true },
  FeaturedTrail: { component: FeaturedTrailScreen },
  AdminFeaturedTrails: { component: AdminFeaturedTrailsScreen },
  AdminFeaturedTrail: { component: AdminFeaturedTrailScreen },
  AdminNewFeaturedTrail: { component: AdminNewFeaturedTrailScreen, slidesUp: true },
};
