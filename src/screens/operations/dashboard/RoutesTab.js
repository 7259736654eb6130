import { NO_ROUTES } from '../emptyStates';
import { summarizeRoute } from '../recordSummaries';
import { RecordList } from './RecordList';

export function RoutesTab({ companyId, onCreate }) {
  return (
    <RecordList
      endpointName="listRoutes"
      args={{ companyId }}
      searchPlaceholder="Route name"
      emptyState={{ ...NO_ROUTES, onAction: () => onCreate('route') }}
      toCard={(route) => ({ tile: { icon: 'trail-sign' }, ...summarizeRoute(route) })}
      toDetail={(route) => ['RouteEditor', { routeId: route.id }]}
      getOpenId={(params) => params.routeId}
    />
  );
}
