import { useTranslation } from 'react-i18next';
import { maxStopCount } from '../../utils/trailStops';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { SectionHeading } from '../common/SectionHeading';

interface TripSelectionBarProps {
  stopIds: string[];
  hasSelection: boolean;
  onSelect(breweryIds: string[]): void;
}

export function TripSelectionBar({ stopIds, hasSelection, onSelect }: TripSelectionBarProps) {
  const { t } = useTranslation('discover');
  const selectLabel =
    stopIds.length > maxStopCount
      ? t('trip.selectFirst', { count: maxStopCount })
      : t('trip.selectAll');
  return (
    <Row gap="none" justify="space-between" wrap>
      <SectionHeading title={t('trip.summary', { count: stopIds.length })} />
      <Button
        label={hasSelection ? t('trip.clearSelection') : selectLabel}
        variant="text"
        size="small"
        onPress={() => onSelect(hasSelection ? [] : stopIds.slice(0, maxStopCount))}
      />
    </Row>
  );
}
