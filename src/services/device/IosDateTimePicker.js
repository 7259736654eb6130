import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { PickerDialog } from './PickerDialog';

function clampDate(date, minimumDate = date, maximumDate = date) {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

export function IosDateTimePicker({
  value,
  mode,
  title,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { colors } = useTheme();
  // The wheel moves an out-of-range value into range without reporting a change.
  const [selection, setSelection] = useState(() => clampDate(value, minimumDate, maximumDate));

  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(selection)} onCancel={onCancel}>
      <NativeDateTimePicker
        testID="date-time-wheel"
        value={selection}
        mode={mode}
        display="spinner"
        themeVariant="dark"
        textColor={colors.onSurface}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerDialog>
  );
}
