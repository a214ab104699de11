import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import type { HoursRange } from '../../lib/api/generated/endpoints';
import { weekdays, type Weekday } from '../../utils/openingHours';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from '../form/FieldFrame';
import { HoursRangeRow } from './HoursRangeRow';

interface DayHoursSheetProps {
  weekday: Weekday;
  ranges: HoursRange[];
  /** Gives `ranges` to each of `targetDays`. */
  onChange(targetDays: Weekday[], ranges: HoursRange[]): void;
  onClose(): void;
}

const firstRange: HoursRange = { open: '12:00', close: '22:00' };

/** An edit applies at once. The copy to other days applies on Done, so it includes every edit. */
export function DayHoursSheet({ weekday, ranges, onChange, onClose }: DayHoursSheetProps) {
  const { t } = useTranslation(['admin', 'brewery', 'common']);
  const [copyDays, setCopyDays] = useState<Weekday[]>([]);
  const setRanges = (nextRanges: HoursRange[]) => onChange([weekday], nextRanges);

  function addRange() {
    const lastRange = ranges.at(-1);
    setRanges([...ranges, lastRange ? { open: lastRange.close, close: '00:00' } : firstRange]);
  }

  function replaceRange(rangeIndex: number, replacements: HoursRange[]) {
    setRanges([...ranges.slice(0, rangeIndex), ...replacements, ...ranges.slice(rangeIndex + 1)]);
  }

  function toggleCopyDay(day: Weekday) {
    setCopyDays(
      copyDays.includes(day) ? copyDays.filter(other => other !== day) : [...copyDays, day],
    );
  }

  function copyAndClose() {
    onChange(copyDays, ranges);
    onClose();
  }

  return (
    <Sheet
      title={t(`brewery:weekdays.${weekday}`)}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={copyAndClose} />}
    >
      {ranges.length === 0 && <AppText color="textMuted">{t('hours.closedHint')}</AppText>}
      {ranges.map((range, index) => (
        <HoursRangeRow
          key={index}
          range={range}
          onChange={editedRange => replaceRange(index, [editedRange])}
          onRemove={() => replaceRange(index, [])}
        />
      ))}
      {ranges.length < constraints.DailyHours.maxItems && (
        <Button
          label={t('hours.add')}
          icon={Plus}
          variant="outline"
          size="small"
          onPress={addRange}
        />
      )}
      <FieldFrame label={t('hours.copy')}>
        <Row gap="xs" wrap>
          {weekdays
            .filter(day => day !== weekday)
            .map(day => (
              <Chip
                key={day}
                label={t(`brewery:shortWeekdays.${day}`)}
                isSelected={copyDays.includes(day)}
                onPress={() => toggleCopyDay(day)}
              />
            ))}
        </Row>
      </FieldFrame>
    </Sheet>
  );
}
