import { api, type User } from '../lib/api/generated/endpoints';
import { useAppSelector } from '../store/hooks';

const selectMe = api.endpoints.getMe.select();

/** Returns null when signed out. */
export function useOptionalUser(): User | null {
  return useAppSelector(
    state => state.session.user && (selectMe(state).data ?? state.session.user),
  );
}

/** For signed-in screens. It has a value offline too. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
