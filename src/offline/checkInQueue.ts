// Synchronizes the queue between the store and storage. Sending is in useCheckInQueueSync.
import type { Brewery } from '../lib/api/generated/endpoints';
import type { LocalPhoto } from '../services/fileServices';
import type { PositionFix } from '../services/locationServices';
import {
  entriesAdded,
  entryChanged,
  entryWriteEnded,
  selectEntry,
} from '../store/checkInQueueSlice';
import type { AppThunk } from '../store/store';
import type { QueueEntry } from './queueEntry';
import { scheduleQueueReminder } from './queueReminder';
import { readStoredEntries, writeStoredEntry } from './queueStorage';

const millisecondsPerHour = 60 * 60 * 1000;

interface CheckInCapture {
  id: string;
  ownerId: string;
  brewery: Brewery;
  fix: PositionFix;
  note: string;
  photo?: LocalPhoto;
  maxQueueHours: number;
}

function buildEntry(capture: CheckInCapture): QueueEntry {
  const { id, ownerId, brewery, fix, note, photo, maxQueueHours } = capture;
  const now = Date.now();
  const extension = photo?.type === 'image/png' ? 'png' : 'jpg';
  return {
    version: 1,
    id,
    ownerId,
    brewery: { id: brewery.id, name: brewery.name, city: brewery.city },
    fix: { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, isMocked: fix.isMocked },
    capturedAt: new Date(now).toISOString(),
    expiresAt: new Date(now + maxQueueHours * millisecondsPerHour).toISOString(),
    note: note.trim() || undefined,
    photo: photo && { name: `check-in-${id}.${extension}`, type: photo.type },
  };
}

/** Stores the check-in, and only then hands it to the sender. A failed step does not stop it. */
export function enqueueCheckIn(capture: CheckInCapture): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const entry = buildEntry(capture);
    await dispatch(saveEntry(entry));
    if (capture.photo && entry.photo) {
      await services.files
        .persistFile(capture.photo, entry.photo.name)
        .catch(services.crashReports.reportError);
    }
    // The app can close during the first attempt, so the reminder precedes it.
    await scheduleQueueReminder(services, entry);
    dispatch(entriesAdded([entry]));
  };
}

/** Rejects when the storage cannot be read. */
export function restoreCheckInQueue(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(entriesAdded(await readStoredEntries(services.keyValueStorage, ownerId)));
  };
}

export function saveEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await writeStoredEntry(services.keyValueStorage, entry);
      dispatch(entryWriteEnded({ id: entry.id, isSaved: true }));
    } catch (error) {
      services.crashReports.reportError(error);
      dispatch(entryWriteEnded({ id: entry.id, isSaved: false }));
    }
  };
}

/** Does nothing to an entry that has been erased. */
export function updateEntry(id: string, changes: Partial<QueueEntry>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), id);
    if (entry) {
      const updatedEntry = { ...entry, ...changes };
      dispatch(entryChanged(updatedEntry));
      await dispatch(saveEntry(updatedEntry));
    }
  };
}

export function acknowledgeEntry(id: string) {
  return updateEntry(id, { isAcknowledged: true });
}

/** Removes the photo from the entry and deletes the phone's copy. */
export function releasePhoto({ id, photo }: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (photo) {
      await dispatch(updateEntry(id, { photo: undefined }));
      await services.files
        .deletePersistentFile(photo.name)
        .catch(services.crashReports.reportError);
    }
  };
}
