import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HoursRange, WeeklyHours } from '../../lib/api/generated/endpoints';
import { hasListedHours, weekdays, type Weekday } from '../../utils/openingHours';
import { formatHoursRange } from '../../utils/openingHoursFormat';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { FieldFrame } from '../form/FieldFrame';
import { DayHoursSheet } from './DayHoursSheet';

interface HoursFieldProps {
  /** An object without days means that the hours are not listed. */
  value: WeeklyHours;
  onChange(hours: WeeklyHours): void;
}

function assignRanges(days: readonly Weekday[], ranges: HoursRange[]): WeeklyHours {
  return Object.fromEntries(days.map(day => [day, ranges]));
}

export function HoursField({ value, onChange }: HoursFieldProps) {
  const { t } = useTranslation(['admin', 'brewery']);
  const [editedDay, setEditedDay] = useState<Weekday>();
  // Turning "not listed" off again restores these.
  const [hiddenHours, setHiddenHours] = useState(() => assignRanges(weekdays, []));
  const isListed = hasListedHours(value);

  function setIsUnlisted(isUnlisted: boolean) {
    if (isUnlisted) {
      setHiddenHours(value);
    }
    onChange(isUnlisted ? {} : hiddenHours);
  }

  return (
    <FieldFrame label={t('hours.title')}>
      <ListGroup>
        <SwitchRow
          title={t('hours.unlisted')}
          description={t('hours.unlistedHint')}
          value={!isListed}
          onChange={setIsUnlisted}
        />
        {isListed &&
          weekdays.map(day => (
            <ListRow
              key={day}
              title={t(`brewery:weekdays.${day}`)}
              value={value[day]?.map(formatHoursRange).join('\n') || t('hours.closed')}
              onPress={() => setEditedDay(day)}
            />
          ))}
      </ListGroup>
      {editedDay && (
        <DayHoursSheet
          weekday={editedDay}
          ranges={value[editedDay] ?? []}
          onChange={(days, ranges) => onChange({ ...value, ...assignRanges(days, ranges) })}
          onClose={() => setEditedDay(undefined)}
        />
      )}
    </FieldFrame>
  );
}
