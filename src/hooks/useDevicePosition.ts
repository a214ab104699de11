import { useEffect, useState } from 'react';
import type { LocationFailure, PositionFix } from '../services/locationServices';
import { useServices } from '../services/ServicesContext';
import { selectIsForeground } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { usePermission } from './usePermission';

/**
 * Watches the position while `isEnabled`, permitted and in the foreground. It never prompts by
 * itself. `fix` keeps its last value while the watch is paused; `receivedAt` tells its age.
 */
export function useDevicePosition(isEnabled: boolean) {
  const { location } = useServices();
  const { status: permission, requestPermission } = usePermission('location');
  const isForeground = useAppSelector(selectIsForeground);
  const [fix, setFix] = useState<PositionFix & { receivedAt: number }>();
  const [failure, setFailure] = useState<LocationFailure>();
  const [attemptCount, setAttemptCount] = useState(0);
  const isPermitted = permission === 'granted' || permission === 'approximate';
  const accuracy = permission === 'granted' ? 'precise' : 'coarse';
  const isWatching = isEnabled && isPermitted && isForeground;

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    setFailure(undefined);
    return location.watchPosition({
      accuracy,
      onFix(latestFix) {
        setFix({ ...latestFix, receivedAt: Date.now() });
        setFailure(undefined);
      },
      onFailure: setFailure,
    });
  }, [location, isWatching, accuracy, attemptCount]);

  return {
    fix: isPermitted ? fix : undefined,
    failure,
    permission,
    requestPermission,
    restartWatch: () => setAttemptCount(count => count + 1),
  };
}
