import { useState } from 'react';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useHasTimedOut } from '../../hooks/useHasTimedOut';
import { useServices } from '../../services/ServicesContext';
import { refineFix } from './refineFix';

/** `requestable` has not been asked for yet, and `denied` was declined but can be asked again. */
export type LocationProblem =
  | 'requestable'
  | 'denied'
  | 'blocked'
  | 'approximate'
  | 'unavailable'
  | 'timeout';

const firstFixTimeoutMs = 20_000;
const maxFixAgeMs = 15_000;

/** The live position for the check-in form, and whatever prevents one. */
export function useCheckInPosition(isEnabled: boolean, maxAccuracyM: number) {
  const { location, permissions } = useServices();
  const position = useDevicePosition(isEnabled);
  const { permission, failure } = position;
  const [isDeclined, setIsDeclined] = useState(false);
  const [isTimedOut, setIsTimedOut] = useState(false);
  const [staleFix, setStaleFix] = useState<typeof position.fix>();
  const fix = permission === 'granted' && position.fix !== staleFix ? position.fix : undefined;

  const isLocating = isEnabled && permission === 'granted' && !fix && !failure && !isTimedOut;
  if (useHasTimedOut(isLocating, firstFixTimeoutMs)) {
    setIsTimedOut(true);
  }

  function findProblem(): LocationProblem | undefined {
    if (permission === 'granted') {
      return fix ? undefined : failure ?? (isTimedOut ? 'timeout' : undefined);
    }
    return permission === 'requestable' && isDeclined ? 'denied' : permission;
  }

  function retryLocating() {
    setIsTimedOut(false);
    position.restartWatch();
  }

  async function resolveProblem(problem: LocationProblem) {
    if (problem === 'requestable' || problem === 'denied') {
      setIsDeclined((await position.requestPermission()) === 'requestable');
    } else if (problem !== 'timeout') {
      await permissions.openSettings(problem === 'unavailable' ? 'locationServices' : 'app');
    }
    retryLocating();
  }

  /** Resolves to a fresh fix. Without one it resolves to undefined, and `problem` says why. */
  async function acquireFix() {
    const isFresh = fix && Date.now() - fix.receivedAt <= maxFixAgeMs;
    const refinedFix = await refineFix(location, maxAccuracyM, isFresh ? fix : undefined);
    if (!refinedFix) {
      setStaleFix(position.fix);
      setIsTimedOut(true);
    }
    return refinedFix;
  }

  return { fix, problem: findProblem(), resolveProblem, acquireFix };
}
