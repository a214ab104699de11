import type { ScreenDefinitions } from '../screenDefinition';

export type StampReviewRoutes = {
  AdminStampReviews: undefined;
};

export const stampReviewScreens: ScreenDefinitions<StampReviewRoutes> = {};
