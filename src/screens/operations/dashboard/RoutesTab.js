import { NO_ROUTES } from '../emptyStates';
import { summarizeRoute } from '../recordSummaries';
import { RecordList } from './RecordList';
import { useCompanyNames } from './useCompanyNames';

export function RoutesTab({ companyId, onCreate }) {
  const companyNames = useCompanyNames(companyId);
  return (
    <RecordList
      endpointName="listRoutes"
      args={{ companyId }}
      searchPlaceholder="Route name"
      emptyState={{ ...NO_ROUTES, onAction: () => onCreate('route') }}
      toCard={(route) => ({
        tile: { icon: 'trail-sign' },
        ...summarizeRoute(route),
        companyName: companyNames.get(route.company_id),
      })}
      toDetail={(route) => ['RouteEditor', { routeId: route.id }]}
      getOpenId={(params) => params.routeId}
    />
  );
}
