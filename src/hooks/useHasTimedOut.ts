import { useEffect, useState } from 'react';

/** Becomes true once `isWaiting` has been true for `timeoutMs` without a break. */
export function useHasTimedOut(isWaiting: boolean, timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
      return () => {
        clearTimeout(timer);
        setHasTimedOut(false);
      };
    }
  }, [isWaiting, timeoutMs]);
  return isWaiting && hasTimedOut;
}
