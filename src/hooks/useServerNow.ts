import { serverClockOffsetPreference } from '../lib/api/deals';
import { useNow } from './useNow';
import { usePreference } from './usePreference';

/** Returns the server's time in milliseconds, however wrong the phone's clock is. */
export function useServerNow(intervalMs: number): number {
  const [offsetSeconds] = usePreference(serverClockOffsetPreference);
  return useNow(intervalMs) + offsetSeconds * 1000;
}
