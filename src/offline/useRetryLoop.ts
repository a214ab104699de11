import { useEffect, useRef } from 'react';
import { toApiError, type ApiError } from '../lib/api/apiError';
import { useServices } from '../services/ServicesContext';
import { selectHasNetwork, selectIsForeground } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

/** Resolves to an error when it needs a retry. */
type Task = () => Promise<ApiError | void>;

const initialDelayMs = 5000;

function createRetryLoop(task: Task, maxDelayMs: number, reportError: (error: unknown) => void) {
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;
  let backoffMs = initialDelayMs;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask() {
    if (isRunning || isStopped) {
      isRerunRequested = true;
      return;
    }
    clearTimeout(retryTimer);
    isRunning = true;
    isRerunRequested = false;
    const error = await task().catch(exception => {
      reportError(exception);
      return toApiError(exception);
    });
    isRunning = false;

    const retryAfterMs = (error?.retryAfterSeconds ?? 0) * 1000;
    if (isRerunRequested && retryAfterMs === 0) {
      runTask();
    } else if (error && !isStopped) {
      retryTimer = setTimeout(runTask, Math.max(backoffMs, retryAfterMs));
      backoffMs = Math.min(backoffMs * 2, maxDelayMs);
    } else {
      backoffMs = initialDelayMs;
    }
  }

  function stopLoop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { runTask, stopLoop };
}

/**
 * Runs `task`, one run at a time: on mount, when `workKey`, the network or the foreground state
 * changes, and with exponential backoff after an error. `task` must be memoized.
 */
export function useRetryLoop(task: Task, workKey: string, maxDelayMs: number) {
  const { crashReports } = useServices();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const isForeground = useAppSelector(selectIsForeground);
  const loopRef = useRef<ReturnType<typeof createRetryLoop>>(undefined);

  useEffect(() => {
    loopRef.current = createRetryLoop(task, maxDelayMs, crashReports.reportError);
    return loopRef.current.stopLoop;
  }, [task, maxDelayMs, crashReports]);

  // It also runs without a network, because the phone's report can be wrong.
  useEffect(() => {
    loopRef.current?.runTask();
  }, [task, workKey, hasNetwork, isForeground]);
}
