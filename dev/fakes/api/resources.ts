import { createAccountResource } from './accountResource';
import { createAdminResource } from './adminResource';
import { createAuthResource } from './authResource';
import { createBreweryResource } from './breweryResource';
import { createDealResource } from './dealResource';
import { createEventResource } from './eventResource';
import { createLeaderboardResource } from './leaderboardResource';
import { createMediaResource } from './mediaResource';
import { createNotificationResource } from './notificationResource';
import { createPassportResource } from './passportResource';
import { createPrizeResource } from './prizeResource';
import { createStampReviewResource } from './stampReviewResource';
import { createSupportResource } from './supportResource';
import { createTrailResource } from './trailResource';
import type { CoreRecords } from './coreRecords';

/** Each resource returns its handlers and the records that tests arrange or inspect. */
export function createResources(core: CoreRecords) {
  return {
    account: createAccountResource(core),
    admin: createAdminResource(core),
    auth: createAuthResource(core),
    brewery: createBreweryResource(core),
    deal: createDealResource(core),
    event: createEventResource(core),
    leaderboard: createLeaderboardResource(core),
    media: createMediaResource(),
    notification: createNotificationResource(),
    passport: createPassportResource(core),
    prize: createPrizeResource(core),
    stampReview: createStampReviewResource(core),
    support: createSupportResource(core),
    trail: createTrailResource(core),
  };
}
