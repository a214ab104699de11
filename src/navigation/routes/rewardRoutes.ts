import { LeaderboardScreen } from '../../screens/leaderboard/LeaderboardScreen';
import { AdminOrdersScreen } from '../../screens/rewards/AdminOrdersScreen';
import { AdminPrizeFormScreen } from '../../screens/rewards/AdminPrizeFormScreen';
import { AdminPrizesScreen } from '../../screens/rewards/AdminPrizesScreen';
import { OrderDetailScreen } from '../../screens/rewards/OrderDetailScreen';
import { RedeemPrizeScreen } from '../../screens/rewards/RedeemPrizeScreen';
import { RewardsScreen } from '../../screens/rewards/RewardsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type RewardRoutes = {
  Rewards: undefined;
  RedeemPrize: { prizeId: string };
  OrderDetail: { orderId: string };
  Leaderboard: undefined;
  AdminPrizes: undefined;
  AdminPrizeForm: { prizeId: string } | undefined;
  AdminOrders: { filter: 'flagged' } | undefined;
};

export const rewardScreens: ScreenDefinitions<RewardRoutes> = {
  Rewards: { component: RewardsScreen },
  RedeemPrize: { component: RedeemPrizeScreen, slidesUp: true },
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId' },
  Leaderboard: { component: LeaderboardScreen },
  AdminPrizes: { component: AdminPrizesScreen },
  AdminPrizeForm: { component: AdminPrizeFormScreen, slidesUp: true },
  AdminOrders: { component: AdminOrdersScreen },
};
