import type { CoreRecords } from './coreRecords';
import type { Handlers } from './handlerTypes';

export function createLeaderboardResource(_core: CoreRecords) {
  const handlers: Handlers = {};
  return { handlers };
}
