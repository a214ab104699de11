import { is } from 'superstruct';
import { toApiError, type ApiError } from '../lib/api/apiError';
import { api, type NewCheckIn } from '../lib/api/generated/endpoints';
import { selectIsEntryUnsaved } from '../store/checkInQueueSlice';
import { selectUserId } from '../store/sessionSlice';
import type { AppThunk } from '../store/store';
import { releasePhoto, saveEntry, updateEntry } from './checkInQueue';
import { outcomeSchema, refusalSchema, toRecordedFix, type QueueEntry } from './queueEntry';
import { cancelQueueReminder } from './queueReminder';

function buildRequestBody({ id, brewery, fix, capturedAt, note }: QueueEntry): NewCheckIn {
  return {
    id,
    breweryId: brewery.id,
    ...toRecordedFix(fix),
    capturedAt,
    sentAt: new Date().toISOString(),
    note,
  };
}

/** Makes one attempt, if the entry's owner is signed in. Resolves to an error that needs a retry. */
export function sendCheckIn(
  entry: QueueEntry,
  onEnded: (endedEntry: QueueEntry) => void,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, { services }) => {
    async function endEntry(result: Pick<QueueEntry, 'outcome' | 'refusal'>) {
      onEnded({ ...entry, ...result });
      await dispatch(updateEntry(entry.id, result));
      await cancelQueueReminder(services, entry);
    }

    if (selectIsEntryUnsaved(getState(), entry.id)) {
      await dispatch(saveEntry(entry));
    }
    if (selectUserId(getState()) !== entry.ownerId) {
      return undefined;
    }
    const { data, error } = await dispatch(
      api.endpoints.createCheckIn.initiate({ body: buildRequestBody(entry) }, { track: false }),
    );

    if (is(data, outcomeSchema) && data.checkIn.id === entry.id) {
      await endEntry({ outcome: data });
      return undefined;
    }
    const apiError = toApiError(error);
    if (!is(apiError, refusalSchema)) {
      return apiError;
    }
    if (apiError.code === 'validation_failed' && entry.note) {
      // The note is the only free text in the request, and it must not cost the stamp.
      const withoutNote = { note: undefined, isNoteDropped: true };
      await dispatch(updateEntry(entry.id, withoutNote));
      return dispatch(sendCheckIn({ ...entry, ...withoutNote }, onEnded));
    }
    await dispatch(releasePhoto(entry));
    await endEntry({ refusal: apiError });
    return undefined;
  };
}
