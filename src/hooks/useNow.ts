import { useEffect, useState } from 'react';
import { selectIsForeground } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

/** Returns the phone's time in milliseconds, updated every `intervalMs` and on foregrounding. */
export function useNow(intervalMs: number): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isForeground) {
      return () => setNow(Date.now());
    }
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);
  return now;
}
