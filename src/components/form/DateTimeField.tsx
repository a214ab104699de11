import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeZone } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { fromWallClock, toWallClock } from '../../utils/timeZone';
import { layoutStyles, Row } from '../common/Layout';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface DateTimeFieldProps extends FieldProps {
  /** An ISO 8601 instant, shown and edited as the time in `timeZone`. */
  value: string;
  timeZone: TimeZone;
  onChange(value: string): void;
}

export function DateTimeField({ value, timeZone, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().views;
  const [mode, setMode] = useState<'date' | 'time'>();
  const { label } = fieldProps;
  const isInvalid = Boolean(fieldProps.error);
  return (
    <FieldFrame {...fieldProps}>
      <Row wrap>
        <PickerButton
          label={t('time.dateOf', { label })}
          valueText={formatDate(value, 'full', timeZone)}
          icon={CalendarDays}
          isInvalid={isInvalid}
          onPress={() => setMode('date')}
          style={layoutStyles.grow}
        />
        <PickerButton
          label={t('time.timeOf', { label })}
          valueText={formatTime(value, timeZone)}
          icon={Clock}
          isInvalid={isInvalid}
          onPress={() => setMode('time')}
          style={layoutStyles.grow}
        />
      </Row>
      {mode && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={toWallClock(value, timeZone)}
          onCancel={() => setMode(undefined)}
          onConfirm={time => {
            setMode(undefined);
            onChange(fromWallClock(time, timeZone).toISOString());
          }}
        />
      )}
    </FieldFrame>
  );
}
