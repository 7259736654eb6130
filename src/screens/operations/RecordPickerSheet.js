import { EmptyState } from '../../components/EmptyState';
import { PickerSheet } from '../../components/PickerSheet';
import { usePagedList } from '../../hooks/usePagedList';
import { useSearch } from './useSearch';

/**
 * Picks a record from a paged endpoint. `toOption(record)` gives its {label, caption}, and
 * `noneLabel` adds a first option with the value null. `emptyState` holds EmptyState's props.
 */
export function RecordPickerSheet({
  endpointName,
  args,
  toOption,
  noneLabel,
  emptyState,
  ...sheetProps
}) {
  const { text, setText, search } = useSearch();
  const list = usePagedList(endpointName, { ...args, search });
  const options = list.items.map((record) => ({ value: record.id, record, ...toOption(record) }));
  const hasNoneOption = noneLabel && !search && options.length > 0;

  return (
    <PickerSheet
      options={hasNoneOption ? [{ value: null, label: noneLabel }, ...options] : options}
      list={list}
      search={text}
      onSearchChange={setText}
      empty={<EmptyState {...emptyState} />}
      {...sheetProps}
    />
  );
}
