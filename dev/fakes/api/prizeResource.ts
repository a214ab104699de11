import type { CoreRecords } from './coreRecords';
import type { Handlers } from './handlerTypes';

export function createPrizeResource(_core: CoreRecords) {
  const handlers: Handlers = {};
  return { handlers };
}
