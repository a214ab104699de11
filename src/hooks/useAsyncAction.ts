import { useRef, useState } from 'react';
import { useToast } from '../components/common/ToastProvider';
import { isErrorBody, toApiError } from '../lib/api/apiError';
import { useServices } from '../services/ServicesContext';

/**
 * Wraps a button's action: a second call while it runs does nothing, and a failure goes to `onError`,
 * or else to a toast. Returns the wrapped action and whether it is running.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
) {
  const { crashReports } = useServices();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args: Args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (!isErrorBody(error)) {
        crashReports.reportError(error);
      }
      if (onError) {
        onError(error);
      } else {
        showToast({ message: toApiError(error).message, isError: true });
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning] as const;
}
