import type { Brewery } from '../../lib/api/generated/endpoints';
import type { ScreenDefinitions } from '../screenDefinition';

export type AdminRoutes = {
  AdminHome: undefined;
  AdminPerson: { userId: string };
  /** `draft` fills in a new brewery's form. */
  AdminBreweryForm: { breweryId?: string; draft?: Partial<Brewery> } | undefined;
  JoinStaff: undefined;
  StaffBrewery: undefined;
};

export const adminScreens: ScreenDefinitions<AdminRoutes> = {};
