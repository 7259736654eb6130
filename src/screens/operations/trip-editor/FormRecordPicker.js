import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PickerRow } from '../../../components/PickerRow';
import { RecordPickerSheet } from '../RecordPickerSheet';

/**
 * A form field whose value is a record id. `savedLabel` names the id that the form was loaded
 * with, `picker` holds RecordPickerSheet's props, and `onPick(record)` follows a change.
 */
export function FormRecordPicker({
  control,
  name,
  rules,
  savedLabel,
  picker,
  onPick,
  ...rowProps
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const [pickedOption, setPickedOption] = useState(null);
  const valueLabel = pickedOption?.value === field.value ? pickedOption.label : savedLabel;

  function selectOption(value, option) {
    if (value === field.value) return;
    setPickedOption(option);
    field.onChange(value);
    onPick?.(option.record);
  }

  function runEmptyStateAction() {
    setIsOpen(false);
    picker.emptyState.onAction();
  }

  return (
    <>
      <PickerRow
        value={field.value && valueLabel}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <RecordPickerSheet
          {...picker}
          title={rowProps.label}
          value={field.value}
          emptyState={{ ...picker.emptyState, onAction: runEmptyStateAction }}
          onSelect={selectOption}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
