import type { ScreenDefinitions } from '../screenDefinition';

export type DealRoutes = {
  Deals: undefined;
  StaffConfirm: undefined;
  AdminDeals: undefined;
};

export const dealScreens: ScreenDefinitions<DealRoutes> = {};
