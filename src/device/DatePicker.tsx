import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../components/ui';
import type { DatePickerProps } from '../services/phone';
import { colors } from '../theme';

export const DatePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

function AndroidDialog({
  mode,
  value,
  earliest,
  latest,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      minimumDate: toDate(earliest),
      maximumDate: toDate(latest),
      onValueChange: (_event, picked) => onPick(picked.getTime()),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => open(), []);
  return null;
}

function IosSheet({
  title,
  mode,
  value,
  earliest,
  latest,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const [picked, setPicked] = useState(() => new Date(value));

  return (
    <Sheet
      title={title}
      isDraggable={false}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onPick(picked.getTime())} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.navy}
        value={picked}
        minimumDate={toDate(earliest)}
        maximumDate={toDate(latest)}
        onValueChange={(_event, date) => setPicked(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

function toDate(instant: number | undefined): Date | undefined {
  return instant === undefined ? undefined : new Date(instant);
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
