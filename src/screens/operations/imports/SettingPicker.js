import { useState } from 'react';

import { PickerRow } from '../../../components/PickerRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { getSelectedLabel } from './readingOptions';

export function SettingPicker({ setting, onSelect, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerRow
        label={setting.label}
        value={getSelectedLabel(setting)}
        placeholder={setting.placeholder}
        error={setting.isMissing ? 'Needed' : undefined}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <PickerSheet
          title={setting.label}
          options={setting.options}
          value={setting.value}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
