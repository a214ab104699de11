import type { ScreenDefinitions } from '../screenDefinition';

export type PassportRoutes = {
  CheckIn: { breweryId: string };
  PointsActivity: undefined;
};

export const passportScreens: ScreenDefinitions<PassportRoutes> = {};
