import type { ScreenDefinitions } from '../screenDefinition';

export type TrailRoutes = {
  TrailDetail: { trailId: string };
  NewTrail: { breweryIds?: string[]; suggestedName?: string } | undefined;
  AdminFeaturedTrails: undefined;
};

export const trailScreens: ScreenDefinitions<TrailRoutes> = {};
