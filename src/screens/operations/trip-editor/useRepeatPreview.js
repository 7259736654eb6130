import { useCallback, useEffect } from 'react';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { api } from '../../../store/api';

/** Asks the server which trips `request` would create. `request` is memoised, or null to skip. */
export function useRepeatPreview(request) {
  const [createTripBatch, result] = api.useCreateTripBatchMutation();
  const settledRequest = useDebouncedValue(request);

  const reload = useCallback(() => {
    if (settledRequest) createTripBatch({ body: { ...settledRequest, dry_run: true } });
  }, [createTripBatch, settledRequest]);

  useEffect(reload, [reload]);

  if (!request) return { items: [], isLoading: false };
  const isLoading = request !== settledRequest || result.isUninitialized || result.isLoading;
  return {
    items: (!isLoading && result.data?.items) || [],
    isLoading,
    error: isLoading ? undefined : result.error,
    reload,
  };
}
