import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { TrailStop } from '../../lib/api/generated/endpoints';

/** A former member takes no check-ins, so its stop counts only when it is already stamped. */
export function useTrailProgress(stops: TrailStop[]) {
  const stamps = useStampsByBreweryId();
  const isStamped = (stop: TrailStop) => stamps.has(stop.breweryId);
  const stampedCount = stops.filter(isStamped).length;
  const stampableCount = stops.filter(stop => isStamped(stop) || !stop.isFormerMember).length;
  return {
    stampedCount,
    stampableCount,
    isComplete: stampedCount > 0 && stampedCount === stampableCount,
  };
}
