import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a sheet's close handler, which asks before it discards unsaved input. */
export function useGuardedClose(hasUnsavedInput: boolean, onClose: () => void) {
  const confirmDiscard = useConfirmDiscard();
  return async function requestClose() {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      onClose();
    }
  };
}
