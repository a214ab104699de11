import { api } from '../lib/api/generated/endpoints';
import { useAppSelector } from '../store/hooks';

const selectFirstPage = api.endpoints.listNotifications.select({});

/** Counts within the newest page. */
export function useUnreadNotificationCount(): number {
  return useAppSelector(
    state => selectFirstPage(state).data?.items.filter(({ readAt }) => !readAt).length ?? 0,
  );
}
