import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../styles/tokens';
import { matchesSearch } from '../utils/search';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

function filterOptions(options, search) {
  return options.filter(({ label, caption }) => matchesSearch(search, label, caption));
}

/**
 * Holds its own text. Props reach a portal one commit late, and a native input whose `value` lags
 * is reset to it, which moves the cursor and drops characters.
 */
function OptionSearchField({ onChangeText }) {
  const [text, setText] = useState('');

  function changeText(newText) {
    setText(newText);
    onChangeText(newText);
  }

  return <SearchField value={text} onChangeText={changeText} style={styles.search} />;
}

/**
 * Picks one of `options` ({value, label, caption?, disabled?}) and calls `onSelect(value, option)`,
 * then `onDismiss`. It searches the options itself, unless the server does: then pass `search`,
 * `onSearchChange` and the paged `list` from which the options were made.
 */
export function PickerSheet({
  title,
  caption,
  options,
  value,
  onSelect,
  onDismiss,
  search,
  onSearchChange,
  list,
  empty,
}) {
  const [localSearch, setLocalSearch] = useState('');
  const query = onSearchChange ? search : localSearch;
  const isSearchable = Boolean(onSearchChange) || options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        caption={option.caption}
        disabled={option.disabled}
        trailing={isSelected ? <Icon name="checkmark-circle" color="accent" /> : null}
        onPress={() => {
          onSelect(option.value, option);
          onDismiss();
        }}
      />
    );
  }

  if (!isSearchable) {
    return (
      <Sheet title={title} caption={caption} onDismiss={onDismiss}>
        {options.map(renderOption)}
      </Sheet>
    );
  }

  const noMatches = (
    <EmptyState icon="search-outline" title="No matches" message="Check the spelling." />
  );
  return (
    <Sheet title={title} caption={caption} onDismiss={onDismiss} layout="fixed">
      <OptionSearchField onChangeText={onSearchChange ?? setLocalSearch} />
      <PagedList
        list={{ ...list, items: onSearchChange ? options : filterOptions(options, query) }}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        empty={query ? noMatches : empty}
        skeletonShape="row"
        gap={0}
        contentContainerStyle={styles.options}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
  options: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
