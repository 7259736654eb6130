import { useState } from 'react';

import { formatDate, formatDateTime } from '../utils/time';
import { PickerRow } from './PickerRow';

const FORMATTERS = { date: formatDate, datetime: formatDateTime };

/**
 * A picker row for a Date. `Picker` is the platform's dialog, which is shown while mounted. It
 * opens on `defaultDate` while `value` is null.
 */
export function DateTimeField({
  label,
  value,
  onChange,
  mode = 'datetime',
  Picker,
  defaultDate,
  minimumDate,
  maximumDate,
  ...rowProps
}) {
  // Fixed when the dialog opens: a new `value` prop would reset the user's selection on Android.
  const [initialDate, setInitialDate] = useState(null);

  function confirmDate(date) {
    setInitialDate(null);
    onChange(date);
  }

  return (
    <>
      <PickerRow
        icon="calendar-outline"
        {...rowProps}
        label={label}
        value={value && FORMATTERS[mode](value)}
        onPress={() => setInitialDate(value ?? defaultDate ?? new Date())}
      />
      {initialDate && (
        <Picker
          title={label}
          mode={mode}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
