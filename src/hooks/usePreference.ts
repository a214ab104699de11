import { useCallback } from 'react';
import { is, type Struct } from 'superstruct';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferenceChanged } from '../store/preferencesSlice';
import { selectUserId } from '../store/sessionSlice';

interface Preference<Value, Schema> {
  name: string;
  /** A `user` value is visible only to that account and is erased with it. */
  scope: 'device' | 'user';
  schema: Struct<Value, Schema>;
  defaultValue: NoInfer<Value>;
}

/** Declares a small value that is stored on the phone, and infers its type from `schema`. */
export function definePreference<Value, Schema>(preference: Preference<Value, Schema>) {
  return preference;
}

export function usePreference<Value, Schema>({
  name,
  scope,
  schema,
  defaultValue,
}: Preference<Value, Schema>) {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const ownerKey = scope === 'device' ? 'device' : userId ?? 'signedOut';
  const storedValue = useAppSelector(state => state.preferences[ownerKey]?.[name]);
  const setValue = useCallback(
    (value: Value) => {
      dispatch(preferenceChanged({ ownerKey, name, value }));
    },
    [dispatch, ownerKey, name],
  );
  return [is(storedValue, schema) ? storedValue : defaultValue, setValue] as const;
}
