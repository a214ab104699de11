import type { NavigatorScreenParams } from '@react-navigation/native';
import { adminScreens, type AdminRoutes } from './adminRoutes';
import { dealScreens, type DealRoutes } from './dealRoutes';
import { discoverScreens, type DiscoverRoutes } from './discoverRoutes';
import { eventScreens, type EventRoutes } from './eventRoutes';
import { memberImportScreens, type MemberImportRoutes } from './memberImportRoutes';
import { notificationScreens, type NotificationRoutes } from './notificationRoutes';
import { passportScreens, type PassportRoutes } from './passportRoutes';
import { profileScreens, type ProfileRoutes } from './profileRoutes';
import { rewardScreens, type RewardRoutes } from './rewardRoutes';
import { stampReviewScreens, type StampReviewRoutes } from './stampReviewRoutes';
import { supportScreens, type SupportRoutes } from './supportRoutes';
import { trailScreens, type TrailRoutes } from './trailRoutes';
import type { ScreenDefinitions } from '../screenDefinition';
import { TabNavigator, type TabRoutes } from '../TabNavigator';

export type SignedInRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AdminRoutes &
  DealRoutes &
  DiscoverRoutes &
  EventRoutes &
  MemberImportRoutes &
  NotificationRoutes &
  PassportRoutes &
  ProfileRoutes &
  RewardRoutes &
  StampReviewRoutes &
  SupportRoutes &
  TrailRoutes;

export const signedInScreens: ScreenDefinitions<SignedInRoutes> = {
  Tabs: { component: TabNavigator, path: 'tabs/:screen' },
  ...adminScreens,
  ...dealScreens,
  ...discoverScreens,
  ...eventScreens,
  ...memberImportScreens,
  ...notificationScreens,
  ...passportScreens,
  ...profileScreens,
  ...rewardScreens,
  ...stampReviewScreens,
  ...supportScreens,
  ...trailScreens,
};
