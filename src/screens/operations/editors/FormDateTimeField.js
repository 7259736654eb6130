import dayjs from 'dayjs';
import { useController } from 'react-hook-form';

import { DateTimeField } from '../../../components/DateTimeField';
import { useServices } from '../../../hooks/useServices';

/** A DateTimeField bound to an ISO 8601 form value. `onPick(newValue, oldValue)` follows a change. */
export function FormDateTimeField({ control, name, rules, onPick, ...fieldProps }) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name, rules });

  function changeDate(date) {
    const time = dayjs(date).startOf('minute').toISOString();
    field.onChange(time);
    onPick?.(time, field.value);
  }

  return (
    <DateTimeField
      Picker={DateTimePicker}
      value={field.value && new Date(field.value)}
      onChange={changeDate}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
