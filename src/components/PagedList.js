import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { ErrorState } from './ErrorState';
import { PullToRefresh } from './PullToRefresh';
import { SkeletonList } from './SkeletonList';

// FlashList otherwise keeps the first visible row in place, which hides a row added above it.
const FREE_SCROLL_POSITION = { disabled: true };

function getItemId(item) {
  return item.id;
}

/**
 * A list with its loading, error and `empty` states, pull to refresh and paging. `list` is
 * {items, isLoading?, error?, refetch?, isRefreshing?, loadMore?, isLoadingMore?}.
 */
export function PagedList({
  list,
  empty,
  skeletonShape,
  isEdgeToEdge,
  gap = isEdgeToEdge ? 0 : spacing.md,
  ...listProps
}) {
  const { items, isLoading, error, refetch, isRefreshing, loadMore, isLoadingMore } = list;
  const Separator = useCallback(() => <View style={{ height: gap }} />, [gap]);
  const skeletonPadding = isEdgeToEdge && styles.content;

  function renderEmptyState() {
    if (isLoading) return <SkeletonList shape={skeletonShape} style={skeletonPadding} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return empty;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        isLoadingMore ? (
          <SkeletonList shape={skeletonShape} count={1} style={[styles.footer, skeletonPadding]} />
        ) : null
      }
      refreshControl={refetch && <PullToRefresh isRefreshing={isRefreshing} onRefresh={refetch} />}
      onEndReached={loadMore}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={isEdgeToEdge ? undefined : styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  footer: { marginTop: spacing.md },
});
