import { useCallback, useState } from 'react';

/** For `selectFromResult`: a background refetch then renders nothing unless it fails. */
export const selectQueryError = ({ error }) => ({ error });

/**
 * Returns what a screen needs of a query: `{isLoading, error, refetch, isRefreshing}`. Loading and
 * errors show only while it has no data, and `isRefreshing` only for a refetch that the user began.
 */
export function useLoadState({ hasData, error, refetch: refetchQuery }) {
  const [isRefetching, setIsRefetching] = useState(false);

  const refetch = useCallback(async () => {
    setIsRefetching(true);
    await refetchQuery();
    setIsRefetching(false);
  }, [refetchQuery]);

  const visibleError = hasData || isRefetching ? undefined : error;
  return {
    isLoading: !hasData && !visibleError,
    error: visibleError,
    refetch,
    isRefreshing: hasData && isRefetching,
  };
}
