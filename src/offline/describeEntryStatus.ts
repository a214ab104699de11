import { i18n } from '../i18n/i18n';
import { formatDateTime } from '../utils/dateFormat';
import type { QueueEntry } from './queueEntry';

export function describeEntryStatus({ outcome, refusal, expiresAt }: QueueEntry): string {
  if (outcome) {
    return i18n.t(outcome.checkIn.isNewStamp ? 'checkIn:status.stamp' : 'checkIn:status.repeat');
  }
  return refusal?.message ?? i18n.t('checkIn:status.pending', { time: formatDateTime(expiresAt) });
}
