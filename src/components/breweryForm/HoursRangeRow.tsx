import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HoursRange } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { formatTimeOfDay } from '../../utils/dateFormat';
import { formatHoursRange } from '../../utils/openingHoursFormat';
import type { WallClockTime } from '../../utils/timeZone';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { FieldFrame } from '../form/FieldFrame';
import { PickerButton } from '../form/PickerButton';

interface HoursRangeRowProps {
  range: HoursRange;
  onChange(range: HoursRange): void;
  onRemove(): void;
}

const boundaries = ['open', 'close'] as const;

/** The picker needs a date. This one has no daylight saving transition. */
function toPickerTime(timeOfDay: string): WallClockTime {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return { year: 2000, month: 1, day: 1, hour, minute };
}

function toTimeOfDay({ hour, minute }: WallClockTime): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

export function HoursRangeRow({ range, onChange, onRemove }: HoursRangeRowProps) {
  const { t } = useTranslation('admin');
  const { DateTimePicker } = useServices().views;
  const [editedBoundary, setEditedBoundary] = useState<keyof HoursRange>();
  const closesNextDay = range.close <= range.open && range.close !== '00:00';
  return (
    <Column gap="xs">
      <Row align="flex-end">
        {boundaries.map(boundary => (
          <Column key={boundary} fill>
            <FieldFrame label={t(`hours.${boundary}`)}>
              <PickerButton
                label={t(`hours.${boundary}`)}
                valueText={formatTimeOfDay(toPickerTime(range[boundary]))}
                onPress={() => setEditedBoundary(boundary)}
              />
            </FieldFrame>
          </Column>
        ))}
        <IconButton
          icon={Trash}
          label={t('hours.remove', { range: formatHoursRange(range) })}
          color="danger"
          background="none"
          onPress={onRemove}
        />
      </Row>
      {closesNextDay && (
        <AppText variant="caption" color="textMuted">
          {t('hours.nextDay')}
        </AppText>
      )}
      {editedBoundary && (
        <DateTimePicker
          title={t(`hours.${editedBoundary}`)}
          mode="time"
          value={toPickerTime(range[editedBoundary])}
          onCancel={() => setEditedBoundary(undefined)}
          onConfirm={time => {
            setEditedBoundary(undefined);
            onChange({ ...range, [editedBoundary]: toTimeOfDay(time) });
          }}
        />
      )}
    </Column>
  );
}
