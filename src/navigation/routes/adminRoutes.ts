import type { Brewery } from '../../lib/api/generated/endpoints';
import { AdminBadgeFormScreen } from '../../screens/admin/AdminBadgeFormScreen';
import { AdminBadgesScreen } from '../../screens/admin/AdminBadgesScreen';
import { AdminBreweriesScreen } from '../../screens/admin/AdminBreweriesScreen';
import { AdminBreweryFormScreen } from '../../screens/admin/AdminBreweryFormScreen';
import { AdminHomeScreen } from '../../screens/admin/AdminHomeScreen';
import { AdminPeopleScreen } from '../../screens/admin/AdminPeopleScreen';
import { AdminPersonScreen } from '../../screens/admin/AdminPersonScreen';
import { JoinStaffScreen } from '../../screens/staff/JoinStaffScreen';
import { StaffBreweryScreen } from '../../screens/staff/StaffBreweryScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type AdminRoutes = {
  AdminHome: undefined;
  AdminPeople: undefined;
  AdminPerson: { userId: string };
  AdminBreweries: undefined;
  /** `draft` fills in a new brewery's form. */
  AdminBreweryForm: { breweryId?: string; draft?: Partial<Brewery> } | undefined;
  AdminBadges: undefined;
  AdminBadgeForm: { badgeId: string } | undefined;
  JoinStaff: undefined;
  StaffBrewery: undefined;
};

export const adminScreens: ScreenDefinitions<AdminRoutes> = {
  AdminHome: { component: AdminHomeScreen },
  AdminPeople: { component: AdminPeopleScreen },
  AdminPerson: { component: AdminPersonScreen },
  AdminBreweries: { component: AdminBreweriesScreen },
  AdminBreweryForm: { component: AdminBreweryFormScreen, slidesUp: true },
  AdminBadges: { component: AdminBadgesScreen },
  AdminBadgeForm: { component: AdminBadgeFormScreen, slidesUp: true },
  JoinStaff: { component: JoinStaffScreen },
  StaffBrewery: { component: StaffBreweryScreen },
};
