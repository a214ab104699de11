import type { ScreenDefinitions } from '../screenDefinition';

export type PassportRoutes = {
  CheckIn: { breweryId: string };
  CheckInResult: { checkInId: string };
  PointsActivity: undefined;
};

export const passportScreens: ScreenDefinitions<PassportRoutes> = {};
