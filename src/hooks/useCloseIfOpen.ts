import { useIsMounted } from './useIsMounted';

/** Closes a sheet after a slow action. A closed sheet's `onClose` would close the next sheet. */
export function useCloseIfOpen(onClose: () => void) {
  const isMounted = useIsMounted();
  return function closeIfOpen() {
    if (isMounted()) {
      onClose();
    }
  };
}
