import type { RecordedFix } from '../../lib/api/generated/endpoints';
import { AdminStampReviewsScreen } from '../../screens/stampReviews/AdminStampReviewsScreen';
import { RequestStampReviewScreen } from '../../screens/stampReviews/RequestStampReviewScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type StampReviewRoutes = {
  /** `capturedAt` is an ISO 8601 instant on the phone's clock. */
  RequestStampReview: { breweryId: string; capturedAt: string; fix?: RecordedFix };
  AdminStampReviews: undefined;
};

export const stampReviewScreens: ScreenDefinitions<StampReviewRoutes> = {
  RequestStampReview: { component: RequestStampReviewScreen, slidesUp: true },
  AdminStampReviews: { component: AdminStampReviewsScreen },
};
