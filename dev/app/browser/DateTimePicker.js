import dayjs from 'dayjs';
import { useState } from 'react';

import { PickerDialog } from '../../../src/services/device/PickerDialog';
import { colors, radii } from '../../../src/styles/tokens';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

/** As on a phone, the part of `value` that the mode does not edit is kept. */
function parseInput(text, mode, value) {
  const date = mode === 'time' ? dayjs(value).format(INPUTS.date.format) : text.slice(0, 10);
  const time = mode === 'date' ? dayjs(value).format(INPUTS.time.format) : text.slice(-5);
  return new Date(`${date}T${time}`);
}

export function DateTimePicker({
  value,
  mode,
  title,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { type, format } = INPUTS[mode];
  const formatDate = (date) => date && dayjs(date).format(format);
  const [text, setText] = useState(formatDate(value));

  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(text ? parseInput(text, mode, value) : value)}
      onCancel={onCancel}
    >
      <input
        data-testid="date-time-input"
        aria-label={title}
        type={type}
        value={text}
        min={formatDate(minimumDate)}
        max={formatDate(maximumDate)}
        style={inputStyle}
        onChange={(event) => setText(event.target.value)}
      />
    </PickerDialog>
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  padding: 16,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  background: colors.card,
  color: colors.textPrimary,
  colorScheme: 'dark',
  font: '16px system-ui',
};
