import { useTranslation } from 'react-i18next';
import { useToast } from '../components/common/ToastProvider';
import { isOutcomeUnknown, toApiError } from '../lib/api/apiError';
import type { TrailStop } from '../lib/api/generated/endpoints';
import { queueTrailEdit, readTrail } from '../lib/api/trails';
import { useAppDispatch } from '../store/hooks';
import type { EditableTrailList, TrailEdit } from '../store/trailEditsSlice';

/** Returns optimistic edit functions. A failed edit is rolled back with a message. */
export function useTrailEdits(list: EditableTrailList) {
  const { t } = useTranslation(['trails', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function queueEdit(edit: TrailEdit) {
    dispatch(queueTrailEdit(edit, showRollback));
  }

  function showRollback(error: unknown, rolledBackEdits: TrailEdit[]) {
    const retryAction = {
      label: t('common:actions.retry'),
      onPress: () => rolledBackEdits.forEach(queueEdit),
    };
    showToast({
      message: t('edit.failed', { reason: toApiError(error).message }),
      isError: true,
      action: isOutcomeUnknown(error) ? retryAction : undefined,
    });
  }

  function editTrail(trailId: string, change: TrailEdit['change']) {
    queueEdit({ list, trailId, change });
  }

  /** `updateStops` gets the current stops, so an Undo keeps the edits made since its toast. */
  function editStops(trailId: string, updateStops: (stops: TrailStop[]) => TrailStop[]) {
    const trail = dispatch(readTrail(list, trailId));
    if (trail) {
      editTrail(trailId, { stops: updateStops(trail.stops) });
    }
  }

  return { editTrail, editStops };
}
