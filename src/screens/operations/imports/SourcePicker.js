import { useState } from 'react';

import { SearchField } from '../../../components/SearchField';
import { getSourceOptions } from './readingOptions';
import { SettingPicker } from './SettingPicker';

/** Picks the GTFS trip or the sheet. A feed too large to list in full is searched on the server. */
export function SourcePicker({ importFile }) {
  const { preview, choices, chooseSource, changeChoices } = importFile;
  const [search, setSearch] = useState('');
  if (preview.source_count < 2) return null;

  const isFeed = preview.format === 'gtfs';
  const listedCount = preview.available_sources.length;
  const isPartial = listedCount < preview.source_count;
  const setting = {
    label: isFeed ? 'Trip' : 'Sheet',
    placeholder: `Choose from ${listedCount} ${isFeed ? 'in this feed' : 'in this workbook'}`,
    value: choices.source_id,
    options: getSourceOptions(preview),
  };

  return (
    <>
      {isPartial && (
        <SearchField
          placeholder="Find a route or trip ID"
          hint={`${listedCount} of the feed’s ${preview.source_count} trips are listed.`}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => changeChoices({ source_search: search })}
        />
      )}
      <SettingPicker setting={setting} disabled={listedCount === 0} onSelect={chooseSource} />
    </>
  );
}
