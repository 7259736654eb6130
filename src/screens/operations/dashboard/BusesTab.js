import { NO_BUSES } from '../emptyStates';
import { summarizeBus } from '../recordSummaries';
import { RecordList } from './RecordList';
import { useCompanyNames } from './useCompanyNames';

export function BusesTab({ companyId, onCreate }) {
  const companyNames = useCompanyNames(companyId);
  return (
    <RecordList
      endpointName="listBuses"
      args={{ companyId }}
      searchPlaceholder="Plate or model"
      emptyState={{ ...NO_BUSES, onAction: () => onCreate('bus') }}
      toCard={(bus) => ({
        tile: { icon: 'bus' },
        ...summarizeBus(bus),
        companyName: companyNames.get(bus.company_id),
      })}
      toDetail={(bus) => ['BusEditor', { busId: bus.id }]}
      getOpenId={(params) => params.busId}
    />
  );
}
