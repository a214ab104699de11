import { selectIsSocketReady } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

const fastIntervalMs = 3000;
/** A ready socket delivers nothing while the server's Redis is down, so polling never stops. */
const slowIntervalMs = 15_000;

/** Returns the polling interval, in milliseconds, of a screen that waits for a staff confirmation. */
export function usePollingInterval(): number {
  return useAppSelector(selectIsSocketReady) ? slowIntervalMs : fastIntervalMs;
}
