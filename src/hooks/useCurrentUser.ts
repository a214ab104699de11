import { api, type User } from '../lib/api/generated/endpoints';
import { useAppSelector } from '../store/hooks';

const selectMe = api.endpoints.getMe.select();

/** For signed-in screens. It has a value offline too. */
export function useCurrentUser(): User {
  const user = useAppSelector(state => selectMe(state).data ?? state.session.user);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
