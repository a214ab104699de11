import type { QueuedStampReview, StampReview } from '../../../src/lib/api/generated/endpoints';
import type { CoreRecords } from './coreRecords';
import { findOrRefuse, type Handlers } from './handlerTypes';

export function createStampReviewResource(core: CoreRecords) {
  const reviews: (StampReview & { userId: string })[] = [];
  const listPendingReviews = () => reviews.filter(review => review.status === 'pending');

  const handlers: Handlers = {
    requestStampReview({ body }, user) {
      const review = {
        message: '',
        ...body,
        userId: user.id,
        status: 'pending' as const,
        createdAt: new Date().toISOString(),
      };
      reviews.push(review);
      return review;
    },
    listStampReviews: (_args, user) => ({
      items: listPendingReviews().filter(review => review.userId === user.id),
    }),
    listStampReviewQueue: () => ({
      items: listPendingReviews().map<QueuedStampReview>(review => ({
        id: review.id,
        review,
        user: findOrRefuse(core.users, review.userId),
        brewery: findOrRefuse(core.breweries, review.breweryId),
        hasStamp: false,
        approvedCount: 0,
        declinedCount: 0,
      })),
    }),
    decideStampReview({ id, body }) {
      const review = findOrRefuse(reviews, id);
      review.status = body.isApproved ? 'approved' : 'declined';
      return review;
    },
  };
  return { handlers, reviews };
}
