import type { Leaderboard, LeaderboardPeriod } from '../../../src/lib/api/generated/endpoints';
import type { CoreRecords } from './coreRecords';
import type { Handlers } from './handlerTypes';

export function createLeaderboardResource(_core: CoreRecords) {
  const emptyLeaderboard: Leaderboard = { items: [], currentUser: { points: 0, isHidden: false } };
  const byPeriod: Record<LeaderboardPeriod, Leaderboard> = {
    month: emptyLeaderboard,
    all: emptyLeaderboard,
  };
  const handlers: Handlers = { getLeaderboard: ({ period = 'month' }) => byPeriod[period] };
  return { handlers, byPeriod };
}
