import { NO_BUSES } from '../emptyStates';
import { summarizeBus } from '../recordSummaries';
import { RecordList } from './RecordList';

export function BusesTab({ companyId, onCreate }) {
  return (
    <RecordList
      endpointName="listBuses"
      args={{ companyId }}
      searchPlaceholder="Plate or model"
      emptyState={{ ...NO_BUSES, onAction: () => onCreate('bus') }}
      toCard={(bus) => ({ tile: { icon: 'bus' }, ...summarizeBus(bus) })}
      toDetail={(bus) => ['BusEditor', { busId: bus.id }]}
      getOpenId={(params) => params.busId}
    />
  );
}
