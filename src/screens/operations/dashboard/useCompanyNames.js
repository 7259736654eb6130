import { useEffect, useMemo } from 'react';

import { usePagedList } from '../../../hooks/usePagedList';
import { useSession } from '../../../hooks/useSession';

const PAGE_SIZE = 200;

/**
 * Returns a Map from company id to name, for a list that spans companies: an agent's list without
 * a `companyId` filter. For any other list the Map is empty.
 */
export function useCompanyNames(companyId) {
  const spansCompanies = useSession().account.role === 'agent' && !companyId;
  const { items, loadMore } = usePagedList(
    'listCompanies',
    { limit: PAGE_SIZE },
    { skip: !spansCompanies },
  );

  // Each loaded page changes `items`, which requests the next page until there is none.
  useEffect(() => loadMore(), [items, loadMore]);

  return useMemo(() => new Map(items.map(({ id, name }) => [id, name])), [items]);
}
