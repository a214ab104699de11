import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { useIsMounted } from '../../hooks/useIsMounted';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { OverlayHost } from './Overlay';

interface PendingConfirmation {
  /** Identifies the component that asked. */
  ownerId: string;
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

type SetPending = Dispatch<SetStateAction<PendingConfirmation | undefined>>;

const SetPendingContext = createContext<SetPending>(() => {});

/**
 * Returns a function that shows a dialog and resolves to whether the user confirmed. The dialog
 * closes, unconfirmed, when the calling component unmounts.
 */
export function useConfirm() {
  const setPending = useContext(SetPendingContext);
  const ownerId = useId();
  const isMounted = useIsMounted();
  useEffect(() => {
    return () => setPending(pending => (pending?.ownerId === ownerId ? undefined : pending));
  }, [ownerId, setPending]);

  return async function askConfirmation(confirmation: Confirmation): Promise<boolean> {
    if (!isMounted()) {
      return false;
    }
    return new Promise(resolve => setPending({ ownerId, confirmation, resolve }));
  };
}

/** Contains the `OverlayHost`, so that the content of a sheet can ask for confirmation too. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation>();
  // Settles a dialog that was closed or replaced without an answer.
  useEffect(() => {
    return () => pending?.resolve(false);
  }, [pending]);

  function resolveConfirmation(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(undefined);
  }

  return (
    <SetPendingContext value={setPending}>
      <OverlayHost>
        {children}
        {pending && <ConfirmDialog {...pending.confirmation} onResult={resolveConfirmation} />}
      </OverlayHost>
    </SetPendingContext>
  );
}
