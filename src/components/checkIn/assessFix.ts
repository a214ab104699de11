import type { CheckInRules } from '../../lib/api/generated/endpoints';
import type { PositionFix } from '../../services/locationServices';
import { formatDistance, measureMeters, type Position } from '../../utils/distance';

function getRangeStatus(distanceMeters: number, accuracyM: number, rules: CheckInRules) {
  if (accuracyM <= rules.maxAccuracyM) {
    return distanceMeters <= rules.maxDistanceM ? 'inRange' : 'outOfRange';
  }
  return distanceMeters - accuracyM <= rules.maxDistanceM ? 'imprecise' : 'outOfRange';
}

/** Predicts the server's answer, only to inform. `measurements` holds formatted lengths. */
export function assessFix(fix: PositionFix, brewery: Position, rules: CheckInRules) {
  const distanceMeters = measureMeters(fix, brewery);
  return {
    status: getRangeStatus(distanceMeters, fix.accuracyM, rules),
    measurements: {
      distance: formatDistance(distanceMeters),
      maxDistance: formatDistance(rules.maxDistanceM),
      accuracy: formatDistance(fix.accuracyM),
    },
  } as const;
}
