import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { useTheme } from '../../styles/theme';
import { toUtcDate, toWallClock } from '../../utils/timeZone';
import type { DateTimePickerProps } from '../nativeViews';

/** Every wall-clock time exists in UTC. The phone's zone skips an hour at its clock change. */
const pickerTimeZone = 'UTC';

export function SystemDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <IosPickerSheet {...props} /> : <AndroidPickerDialog {...props} />;
}

function IosPickerSheet({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => toUtcDate(value));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('actions.done')}
          onPress={() => onConfirm(toWallClock(selectedDate, pickerTimeZone))}
        />
      }
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        timeZoneName={pickerTimeZone}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
    </Sheet>
  );
}

/** The library's Android component resets the open dialog whenever a callback's identity changes. */
function AndroidPickerDialog({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [initialDate] = useState(() => toUtcDate(value));
  const handleConfirm = useEffectEvent((date: Date) =>
    onConfirm(toWallClock(date, pickerTimeZone)),
  );
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      timeZoneName: pickerTimeZone,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialDate]);

  return null;
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
