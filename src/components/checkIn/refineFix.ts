import type { LocationService, PositionFix } from '../../services/locationServices';

const refinementTimeoutMs = 10_000;

/**
 * Resolves to the first fix within `maxAccuracyM`. At the timeout it resolves to the most accurate
 * fix so far, starting from `initialFix`.
 */
export function refineFix(
  location: LocationService,
  maxAccuracyM: number,
  initialFix: PositionFix | undefined,
): Promise<PositionFix | undefined> {
  if (initialFix && initialFix.accuracyM <= maxAccuracyM) {
    return Promise.resolve(initialFix);
  }
  let bestFix = initialFix;
  let stopRefining = () => {};
  const result = new Promise<PositionFix | undefined>(resolve => {
    const timer = setTimeout(() => resolve(bestFix), refinementTimeoutMs);
    const stopWatching = location.watchPosition({
      accuracy: 'precise',
      onFix(fix) {
        if (!bestFix || fix.accuracyM <= bestFix.accuracyM) {
          bestFix = fix;
        }
        if (fix.accuracyM <= maxAccuracyM) {
          resolve(fix);
        }
      },
      // A failure can be transient, so the watch runs until the timeout.
      onFailure() {},
    });
    stopRefining = () => {
      clearTimeout(timer);
      stopWatching();
    };
  });
  return result.finally(stopRefining);
}
