import type { ScreenDefinitions } from '../screenDefinition';

export type RewardRoutes = {
  Rewards: undefined;
  OrderDetail: { orderId: string };
  Leaderboard: undefined;
  AdminPrizes: undefined;
  AdminOrders: undefined;
};

export const rewardScreens: ScreenDefinitions<RewardRoutes> = {};
