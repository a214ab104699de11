// The query cache holds only what the server confirmed. Pending edits are applied on top of it, so
// a refetch cannot undo them and the offline copy never contains an edit that later failed.
import type { AppThunk } from '../../store/store';
import {
  oldestTrailEditSaved,
  selectTrailEdits,
  trailEditQueued,
  trailEditsRolledBack,
  type EditableTrailList,
  type TrailEdit,
} from '../../store/trailEditsSlice';
import { toApiError } from './apiError';
import { api, type NewTrail, type Trail } from './generated/endpoints';

export const trailEndpoints = {
  own: { list: 'listTrails', create: 'createTrail', update: 'updateTrail', delete: 'deleteTrail' },
  featured: { list: 'listFeaturedTrails' },
  admin: {
    list: 'listAdminFeaturedTrails',
    create: 'createFeaturedTrail',
    update: 'updateFeaturedTrail',
    delete: 'deleteFeaturedTrail',
  },
} as const;

export type TrailListName = keyof typeof trailEndpoints;

type RollbackListener = (error: unknown, rolledBackEdits: TrailEdit[]) => void;

export function applyTrailEdits(trails: Trail[], edits: TrailEdit[]): Trail[] {
  return edits.reduce(applyTrailEdit, trails);
}

function applyTrailEdit(trails: Trail[], { trailId, change }: TrailEdit): Trail[] {
  if (change === 'delete') {
    return trails.filter(trail => trail.id !== trailId);
  }
  return trails.map(trail => (trail.id === trailId ? { ...trail, ...change } : trail));
}

/** Returns a trail as the screens show it now. */
export function readTrail(list: TrailListName, trailId: string): AppThunk<Trail | undefined> {
  return (_dispatch, getState) => {
    const { data } = api.endpoints[trailEndpoints[list].list].select()(getState());
    const trails = applyTrailEdits(data?.items ?? [], selectTrailEdits(getState()));
    return trails.find(trail => trail.id === trailId);
  };
}

/** Resolves once the cached list contains the new trail. */
export function createTrail(list: EditableTrailList, body: NewTrail): AppThunk<Promise<Trail>> {
  return async dispatch => {
    const endpoint = api.endpoints[trailEndpoints[list].create];
    const created = await dispatch(endpoint.initiate({ body }, { track: false })).unwrap();
    await dispatch(
      updateCachedTrails(list, trails => [
        created,
        ...trails.filter(({ id }) => id !== created.id),
      ]),
    );
    return created;
  };
}

/** Shows `edit` at once and sends it after the earlier edits. */
export function queueTrailEdit(edit: TrailEdit, onRollback: RollbackListener): AppThunk {
  return (dispatch, getState) => {
    const isSending = selectTrailEdits(getState()).length > 0;
    dispatch(trailEditQueued(edit));
    if (!isSending) {
      dispatch(sendQueuedEdits(onRollback));
    }
  };
}

/** A failure also rolls back the trail's later edits, because they build on the failed one. */
function sendQueuedEdits(onRollback: RollbackListener): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getEdits = () => selectTrailEdits(getState());
    while (getEdits().length > 0) {
      const [edit] = getEdits();
      const error = await dispatch(saveEdit(edit)).catch(toApiError);
      const hasSessionEnded = getEdits()[0] !== edit;
      if (hasSessionEnded) {
        return;
      }
      if (error) {
        const rolledBackEdits = getEdits().filter(({ trailId }) => trailId === edit.trailId);
        dispatch(trailEditsRolledBack(edit.trailId));
        onRollback(error, rolledBackEdits);
      } else {
        dispatch(oldestTrailEditSaved());
      }
    }
  };
}

function saveEdit(edit: TrailEdit): AppThunk<Promise<void>> {
  return async dispatch => {
    const { list, trailId: id, change } = edit;
    if (change === 'delete') {
      const endpoint = api.endpoints[trailEndpoints[list].delete];
      const { error } = await dispatch(endpoint.initiate({ id }, { track: false }));
      if (error && toApiError(error).code !== 'not_found') {
        throw error;
      }
    } else {
      const { stops, ...fields } = change;
      const body = { ...fields, breweryIds: stops?.map(stop => stop.breweryId) };
      const endpoint = api.endpoints[trailEndpoints[list].update];
      await dispatch(endpoint.initiate({ id, body }, { track: false })).unwrap();
    }
    await dispatch(updateCachedTrails(list, trails => applyTrailEdit(trails, edit)));
  };
}

/** Waits for a running fetch first: it may predate the change and would then overwrite it. */
function updateCachedTrails(
  list: EditableTrailList,
  updateTrails: (trails: Trail[]) => Trail[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const endpointName = trailEndpoints[list].list;
    await dispatch(api.util.getRunningQueryThunk(endpointName, undefined));
    dispatch(
      api.util.updateQueryData(endpointName, undefined, cached => {
        cached.items = updateTrails(cached.items);
      }),
    );
  };
}
