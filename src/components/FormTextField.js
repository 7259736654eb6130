import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to react-hook-form. `showsCount` counts towards `rules.maxLength`. */
export function FormTextField({ control, name, rules, showsCount, hint, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const text = String(value ?? '');

  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      hint={showsCount ? `${text.length} / ${rules.maxLength.value}` : hint}
      {...fieldProps}
    />
  );
}
