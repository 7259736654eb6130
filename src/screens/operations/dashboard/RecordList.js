import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { usePagedList } from '../../../hooks/usePagedList';
import { spacing } from '../../../styles/tokens';
import { getNoMatchesState } from '../emptyStates';
import { useSearch } from '../useSearch';
import { RecordCard } from './RecordCard';

/**
 * A searchable, paged tab. `toCard(record)` gives RecordCard's props, `toDetail(record)` the
 * [screen name, params] that a press opens, and `getOpenId(params)` the id that the pane shows.
 */
export function RecordList({
  endpointName,
  args,
  searchPlaceholder,
  header,
  filters,
  emptyState,
  toCard,
  toDetail,
  getOpenId,
}) {
  const { openDetail, detailParams } = useDetailNavigation();
  const { text, setText, search } = useSearch();
  const list = usePagedList(endpointName, { ...args, search });
  const openId = detailParams && getOpenId(detailParams);

  return (
    <PagedList
      list={list}
      gap={spacing.sm}
      skeletonShape="row"
      extraData={openId}
      renderItem={({ item }) => (
        <RecordCard
          {...toCard(item)}
          isHighlighted={item.id === openId}
          onPress={() => openDetail(...toDetail(item))}
        />
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {header}
          <SearchField value={text} onChangeText={setText} placeholder={searchPlaceholder} />
          {filters}
        </Stack>
      }
      empty={<EmptyState {...(search ? getNoMatchesState(search) : emptyState)} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
