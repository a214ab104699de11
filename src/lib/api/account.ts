import type { AppThunk } from '../../store/store';
import { api } from './generated/endpoints';

/** Shows the change at once, and reverts it when the request fails. */
export function setLeaderboardVisibility(showOnLeaderboard: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    const patch = dispatch(
      api.util.updateQueryData('getMe', undefined, user => ({ ...user, showOnLeaderboard })),
    );
    try {
      await dispatch(api.endpoints.updateMe.initiate({ body: { showOnLeaderboard } })).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}
