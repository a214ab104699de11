import type { BreweryDeal } from '../../components/deals/useActiveDeals';
import type { Deal, DealUse } from '../../lib/api/generated/endpoints';
import { AdminDealFormScreen } from '../../screens/deals/AdminDealFormScreen';
import { AdminDealsScreen } from '../../screens/deals/AdminDealsScreen';
import { DealCodeScreen } from '../../screens/deals/DealCodeScreen';
import { DealsScreen } from '../../screens/deals/DealsScreen';
import { StaffConfirmScreen } from '../../screens/staff/StaffConfirmScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type DealRoutes = {
  Deals: undefined;
  /** It carries the deal, because a code stays valid after its deal has left the list. */
  DealCode: { deal: BreweryDeal; dealUse: DealUse };
  StaffConfirm: undefined;
  AdminDeals: undefined;
  AdminDealForm: { deal: Deal } | undefined;
};

export const dealScreens: ScreenDefinitions<DealRoutes> = {
  Deals: { component: DealsScreen, path: 'deals' },
  DealCode: { component: DealCodeScreen, slidesUp: true },
  StaffConfirm: { component: StaffConfirmScreen },
  AdminDeals: { component: AdminDealsScreen },
  AdminDealForm: { component: AdminDealFormScreen, slidesUp: true },
};
