import { useState } from 'react';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { joinDetails } from '../../../utils/text';
import { describeUnusedColumns, getReadingSettings, getSelectedLabel } from './readingOptions';
import { SettingPicker } from './SettingPicker';

/** Shows how the file was read and lets the user change it. It opens when a column is missing. */
export function ReadingSettings({ preview, fieldNames, onChange }) {
  const isColumnMissing = preview.missing_columns.length > 0;
  const [isExpanded, setIsExpanded] = useState(false);
  if (isColumnMissing && !isExpanded) setIsExpanded(true);

  const { columnSettings, fileSettings } = getReadingSettings(preview, fieldNames);
  if (fileSettings.length === 0) return null;

  const isEncodingUncertain = preview.encoding?.startsWith('utf') === false;
  const summaryLines = [
    joinDetails(...fileSettings.map(getSelectedLabel)),
    describeUnusedColumns(preview),
  ];

  return (
    <>
      {isColumnMissing ? (
        <Notice
          title="Choose the columns"
          message="Some of this file’s headers are new to Waybill. Say which column holds what."
        />
      ) : (
        <ListRow
          icon="options-outline"
          tone="neutral"
          title={columnSettings.length > 0 ? 'Columns and format' : 'Text encoding'}
          caption={summaryLines.filter(Boolean).join('\n')}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isEncodingUncertain && !isExpanded && (
        <Notice
          title="Check the names"
          message="This file does not say which alphabet it uses. If letters look wrong, change the text encoding."
        />
      )}
      {isExpanded && (
        <Stack gap="sm">
          {[...columnSettings, ...fileSettings].map((setting) => (
            <SettingPicker
              key={setting.name}
              setting={setting}
              onSelect={(value) => onChange({ [setting.name]: value })}
            />
          ))}
        </Stack>
      )}
    </>
  );
}
