import type { QueueEntry } from '../../offline/queueEntry';
import { AcceptedResult } from './AcceptedResult';
import { QueuedResult } from './QueuedResult';
import { RefusedResult } from './RefusedResult';

/** A full screen that follows `entry`: a queued check-in turns into its outcome when it lands. */
export function CheckInResult({ entry, onRetry }: { entry: QueueEntry; onRetry(): void }) {
  if (entry.outcome) {
    return <AcceptedResult entry={entry} outcome={entry.outcome} />;
  }
  if (entry.refusal) {
    return <RefusedResult entry={entry} refusal={entry.refusal} onRetry={onRetry} />;
  }
  return <QueuedResult entry={entry} />;
}
