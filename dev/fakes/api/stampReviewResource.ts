import type { CoreRecords } from './coreRecords';
import type { Handlers } from './handlerTypes';

export function createStampReviewResource(_core: CoreRecords) {
  const handlers: Handlers = {};
  return { handlers };
}
