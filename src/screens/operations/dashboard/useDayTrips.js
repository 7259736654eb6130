import { useLoadState } from '../../../hooks/useLoadState';
import { usePagedList } from '../../../hooks/usePagedList';
import { useTripOverlay } from '../../../hooks/useTripOverlay';
import { api } from '../../../store/api';

// A live update reloads every loaded page, so a busy day should fit in one.
const PAGE_SIZE = 200;
const NO_TRIPS = [];

/**
 * Loads the figures and the trips of one local `day`. Today also holds trips that are still open
 * from earlier days, and a `search` looks through the later days too.
 */
export function useDayTrips({ companyId, day, isToday, search }) {
  const from = day.toISOString();
  const to = day.add(1, 'day').toISOString();
  const dashboardQuery = api.useGetDashboardQuery({ companyId, from, to });
  const tripList = usePagedList('listTrips', {
    companyId,
    from,
    to: search ? undefined : to,
    includeOpen: isToday,
    search,
    limit: PAGE_SIZE,
  });
  const trips = useTripOverlay(tripList.items);
  const dashboard = dashboardQuery.currentData;
  const attentionTrips = useTripOverlay(dashboard?.attention_trips ?? NO_TRIPS);

  const dashboardState = useLoadState({ ...dashboardQuery, hasData: Boolean(dashboard) });

  return {
    dashboard,
    attentionTrips,
    list: {
      ...tripList,
      items: trips,
      isLoading: tripList.isLoading || dashboardState.isLoading,
      error: tripList.error ?? dashboardState.error,
      refetch: () => Promise.all([tripList.refetch(), dashboardState.refetch()]),
    },
  };
}
