import { useCallback, useMemo } from 'react';

import { api } from '../store/api';
import { useLoadState } from './useLoadState';

function selectListState({ currentData, error, hasNextPage, isFetchingNextPage }) {
  return { pages: currentData?.pages, error, hasNextPage, isFetchingNextPage };
}

/** Loads the generated list endpoint `endpointName` page by page, for PagedList. */
export function usePagedList(endpointName, args = {}, { skip = false } = {}) {
  const { pages, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    api.useListPagesInfiniteQuery(
      { endpointName, args },
      { skip, selectFromResult: selectListState },
    );
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const loadMore = useCallback(() => {
    if (hasNextPage) fetchNextPage();
  }, [hasNextPage, fetchNextPage]);

  return {
    items,
    firstPage: pages?.[0],
    loadMore,
    isLoadingMore: isFetchingNextPage,
    ...useLoadState({ hasData: skip || Boolean(pages), error, refetch }),
  };
}
