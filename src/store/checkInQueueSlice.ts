import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isPending, type QueueEntry } from '../offline/queueEntry';
import { selectUserId } from './sessionSlice';
import type { RootState } from './store';

interface CheckInQueueState {
  /** Finished entries stay until the app closes, so that an open screen can still show them. */
  entriesById: Record<string, QueueEntry>;
  /** The entries whose last write to the phone's storage failed. */
  unsavedIds: string[];
  /** The entry that a screen is showing. Its result needs no announcement. */
  displayedId?: string;
}

const initialState: CheckInQueueState = { entriesById: {}, unsavedIds: [] };

export const checkInQueueSlice = createSlice({
  name: 'checkInQueue',
  initialState,
  reducers: {
    /** An entry in memory is at least as recent as its stored copy, so it is kept. */
    entriesAdded(state, { payload: entries }: PayloadAction<QueueEntry[]>) {
      for (const entry of entries) {
        state.entriesById[entry.id] ??= entry;
      }
    },
    entryChanged(state, { payload: entry }: PayloadAction<QueueEntry>) {
      state.entriesById[entry.id] = entry;
    },
    entriesErased(state, { payload: entries }: PayloadAction<QueueEntry[]>) {
      for (const entry of entries) {
        delete state.entriesById[entry.id];
      }
    },
    entryWriteEnded(state, { payload }: PayloadAction<{ id: string; isSaved: boolean }>) {
      const otherIds = state.unsavedIds.filter(id => id !== payload.id);
      state.unsavedIds = payload.isSaved ? otherIds : [...otherIds, payload.id];
    },
    displayedEntryChanged(state, { payload: id }: PayloadAction<string | undefined>) {
      state.displayedId = id;
    },
  },
  selectors: {
    selectEntriesById: state => state.entriesById,
    selectEntry: (state, id: string): QueueEntry | undefined => state.entriesById[id],
    selectIsEntryUnsaved: (state, id: string) => state.unsavedIds.includes(id),
    selectDisplayedEntryId: state => state.displayedId,
  },
});

export const { entriesAdded, entryChanged, entriesErased, entryWriteEnded, displayedEntryChanged } =
  checkInQueueSlice.actions;
export const { selectEntriesById, selectEntry, selectIsEntryUnsaved, selectDisplayedEntryId } =
  checkInQueueSlice.selectors;

/** The signed-in user's entries, in capture order. */
const selectOwnEntries = createSelector(
  [(state: RootState) => selectEntriesById(state), (state: RootState) => selectUserId(state)],
  (entriesById, userId) =>
    Object.values(entriesById)
      .filter(entry => entry.ownerId === userId)
      .sort((first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt)),
);

export const selectPendingEntries = createSelector(selectOwnEntries, entries =>
  entries.filter(isPending),
);

export function selectHasPendingCheckIn(state: RootState, breweryId: string): boolean {
  return selectPendingEntries(state).some(entry => entry.brewery.id === breweryId);
}

export const selectEntriesWithUnsentPhoto = createSelector(selectOwnEntries, entries =>
  entries.filter(entry => entry.outcome && entry.photo),
);

export const selectUnacknowledgedEntries = createSelector(selectOwnEntries, entries =>
  entries.filter(entry => !entry.isAcknowledged),
);
