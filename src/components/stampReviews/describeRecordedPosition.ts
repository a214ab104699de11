import { i18n } from '../../i18n/i18n';
import { formatDistance, measureMeters, type Position } from '../../utils/distance';

export function describeRecordedPosition(fix: Position | undefined, pin: Position): string {
  if (!fix) {
    return i18n.t('noFix', { ns: 'stampReviews' });
  }
  const distance = formatDistance(measureMeters(fix, pin));
  return i18n.t('distanceFromPin', { ns: 'stampReviews', distance });
}
