import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Trail } from '../lib/api/generated/endpoints';
import { sessionEnded } from './sessionSlice';

/** `admin` holds the featured trails, drafts included. */
export type EditableTrailList = 'own' | 'admin';

type TrailValues = Partial<Pick<Trail, 'name' | 'description' | 'isPublished' | 'stops'>>;

export interface TrailEdit {
  list: EditableTrailList;
  trailId: string;
  change: TrailValues | 'delete';
}

/** The edits that the screens already show and the server has not confirmed, oldest first. */
export const trailEditsSlice = createSlice({
  name: 'trailEdits',
  initialState: [] as TrailEdit[],
  reducers: {
    trailEditQueued: (edits, { payload: edit }: PayloadAction<TrailEdit>) => [...edits, edit],
    oldestTrailEditSaved: edits => edits.slice(1),
    trailEditsRolledBack: (edits, { payload: trailId }: PayloadAction<string>) =>
      edits.filter(edit => edit.trailId !== trailId),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => []),
  selectors: { selectTrailEdits: edits => edits },
});

export const { trailEditQueued, oldestTrailEditSaved, trailEditsRolledBack } =
  trailEditsSlice.actions;
export const { selectTrailEdits } = trailEditsSlice.selectors;
