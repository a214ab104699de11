import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { QueueEntry } from '../../offline/queueEntry';
import { displayedEntryChanged, selectEntry } from '../../store/checkInQueueSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Returns the queue entry, and suppresses the toast for its result while the screen has focus. */
export function useDisplayedEntry(id: string | undefined): QueueEntry | undefined {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(displayedEntryChanged(id));
      return () => {
        dispatch(displayedEntryChanged(undefined));
      };
    }, [dispatch, id]),
  );
  return useAppSelector(state => (id ? selectEntry(state, id) : undefined));
}
