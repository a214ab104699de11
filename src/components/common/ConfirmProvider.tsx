import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { OverlayHost } from './Overlay';

type AskConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<AskConfirmation>(async () => false);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): AskConfirmation {
  return useContext(ConfirmContext);
}

/** Contains the `OverlayHost`, so that the content of a sheet can ask for confirmation too. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<{
    confirmation: Confirmation;
    resolve(isConfirmed: boolean): void;
  }>();
  const askConfirmation = useCallback<AskConfirmation>(
    confirmation => new Promise(resolve => setPending({ confirmation, resolve })),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean) {
    setPending(undefined);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={askConfirmation}>
      <OverlayHost>
        {children}
        {pending && <ConfirmDialog {...pending.confirmation} onResult={resolveConfirmation} />}
      </OverlayHost>
    </ConfirmContext>
  );
}
