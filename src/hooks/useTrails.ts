import { useMemo } from 'react';
import { api } from '../lib/api/generated/endpoints';
import { applyTrailEdits, trailEndpoints, type TrailListName } from '../lib/api/trails';
import { useAppSelector } from '../store/hooks';
import { selectTrailEdits } from '../store/trailEditsSlice';

/** Queries a list of trails, with the pending edits applied. `list` must not change. */
export function useTrails(list: TrailListName) {
  const { data, error, refetch } = api.endpoints[trailEndpoints[list].list].useQuery();
  const edits = useAppSelector(selectTrailEdits);
  const trails = useMemo(() => data && applyTrailEdits(data.items, edits), [data, edits]);
  return { data: trails, error, refetch };
}
