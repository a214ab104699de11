import { selectPendingEntries } from '../store/checkInQueueSlice';
import { useAppSelector } from '../store/hooks';

/** Counts the signed-in user's check-ins that the server has not answered. */
export function usePendingCheckInCount(): number {
  return useAppSelector(state => selectPendingEntries(state).length);
}
