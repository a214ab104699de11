import type { QueueEntry } from '../../offline/queueEntry';
import { AcceptedResult } from './AcceptedResult';
import { QueuedResult } from './QueuedResult';
import { RefusedResult } from './RefusedResult';

/** The full screen for the current state of `entry`: queued, accepted or refused. */
export function CheckInResult({ entry, onRetry }: { entry: QueueEntry; onRetry(): void }) {
  if (entry.outcome) {
    return <AcceptedResult entry={entry} outcome={entry.outcome} />;
  }
  if (entry.refusal) {
    return <RefusedResult entry={entry} refusal={entry.refusal} onRetry={onRetry} />;
  }
  return <QueuedResult entry={entry} />;
}
