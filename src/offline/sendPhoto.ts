import { is, string, type } from 'superstruct';
import { toApiError, type ApiError } from '../lib/api/apiError';
import { api } from '../lib/api/generated/endpoints';
import { selectUserId } from '../store/sessionSlice';
import type { AppThunk } from '../store/store';
import { releasePhoto, updateEntry } from './checkInQueue';
import type { QueueEntry } from './queueEntry';

type PhotoAttempt = AppThunk<Promise<ApiError | undefined>>;

const uploadResultSchema = type({ url: string() });
const permanentUploadErrorCodes: ApiError['code'][] = [
  'unsupported_image',
  'image_too_large',
  'body_too_large',
  'validation_failed',
];

/** Uploads and attaches an accepted entry's photo. Resolves to an error that needs a retry. */
export function sendPhoto(entry: QueueEntry, onDropped: (entry: QueueEntry) => void): PhotoAttempt {
  return async (dispatch, getState, { apiClient, services: { files } }) => {
    async function dropPhoto() {
      onDropped(entry);
      await dispatch(releasePhoto(entry));
      return undefined;
    }

    const { photo } = entry;
    if (!photo) {
      return undefined;
    }
    if (photo.uploadedUrl) {
      return dispatch(attachPhoto(entry, photo.uploadedUrl));
    }
    const uri = await files.getPersistentUri(photo.name);
    if (!uri) {
      return dropPhoto();
    }
    const file = await files.toFormDataPart({ uri, name: photo.name, type: photo.type });
    if (selectUserId(getState()) !== entry.ownerId) {
      return undefined;
    }
    // RTK Query delays every invalidation while a mutation runs, and an upload can take minutes.
    const result = await apiClient.sendRequest({ url: '/media', method: 'POST', body: { file } });
    if (result.error) {
      return permanentUploadErrorCodes.includes(result.error.code) ? dropPhoto() : result.error;
    }
    if (!is(result.data, uploadResultSchema)) {
      return toApiError(undefined);
    }
    await dispatch(updateEntry(entry.id, { photo: { ...photo, uploadedUrl: result.data.url } }));
    return dispatch(attachPhoto(entry, result.data.url));
  };
}

function attachPhoto(entry: QueueEntry, photoUrl: string): PhotoAttempt {
  return async (dispatch, getState) => {
    const { id, ownerId, photo, outcome } = entry;
    if (!photo || !outcome || selectUserId(getState()) !== ownerId) {
      return undefined;
    }
    const { data: checkIn, error } = await dispatch(
      api.endpoints.attachCheckInPhoto.initiate({ id, body: { photoUrl } }, { track: false }),
    );
    if (checkIn?.id === id) {
      await dispatch(updateEntry(id, { outcome: { ...outcome, checkIn } }));
      await dispatch(releasePhoto(entry));
      return undefined;
    }
    const apiError = toApiError(error);
    if (apiError.code === 'not_found') {
      // The user has deleted the check-in.
      await dispatch(releasePhoto(entry));
      return undefined;
    }
    if (apiError.code === 'validation_failed') {
      // The server has swept the unattached upload, so the retry uploads the file again.
      await dispatch(updateEntry(id, { photo: { ...photo, uploadedUrl: undefined } }));
    }
    return apiError;
  };
}
