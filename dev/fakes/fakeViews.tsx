import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import { TextField } from '../../src/components/form/TextField';
import type { CodeScannerProps, DateTimePickerProps } from '../../src/services/nativeViews';
import { createEmitter } from '../../src/utils/emitter';
import { toUtcDate, toWallClock } from '../../src/utils/timeZone';

export function createFakeScanner() {
  const scans = createEmitter<string>();
  function CodeScanner({ onScan }: CodeScannerProps) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return <View style={styles.camera} />;
  }
  return { CodeScanner, scanCode: scans.emit };
}

/** Takes YYYY-MM-DD or HH:MM in the field "Picker value". */
export function FakeDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [date, time] = toUtcDate(value).toISOString().slice(0, 16).split('T');
  const [text, setText] = useState(mode === 'date' ? date : time);
  const instant = Date.parse(mode === 'date' ? `${text}T${time}Z` : `${date}T${text}Z`);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={Number.isNaN(instant)}
          onPress={() => onConfirm(toWallClock(instant, 'UTC'))}
        />
      }
    >
      <TextField
        label="Picker value"
        hint="A phone shows its own picker here."
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1, backgroundColor: '#1B2326' } });
