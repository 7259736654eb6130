import dayjs from 'dayjs';
import { useState } from 'react';

import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useNow } from '../../../hooks/useNow';
import { isOver } from '../../../utils/statusRules';
import { RecordPickerSheet } from '../RecordPickerSheet';
import { summarizeTrip } from '../recordSummaries';
import { CompanyPickerSheet } from './CompanyPickerSheet';
import { CreateMenu } from './CreateMenu';
import { useCompanyNames } from './useCompanyNames';

const TARGETS = {
  trip: { screen: 'TripEditor', needsCompany: true },
  bus: { screen: 'BusEditor', needsCompany: true },
  route: { screen: 'RouteEditor', needsCompany: true },
  booking: { screen: 'BookingEditor', needsTrip: true },
  company: { screen: 'CompanyEditor' },
  apiKey: { screen: 'ApiKeys' },
};

function TripPickerSheet({ companyId, onCreateTrip, ...sheetProps }) {
  const now = useNow();
  const [from] = useState(() => dayjs(now).toISOString());
  const companyNames = useCompanyNames(companyId);
  return (
    <RecordPickerSheet
      title="Which trip?"
      endpointName="listTrips"
      args={{ companyId, from, includeOpen: true }}
      toOption={(trip) => ({
        ...summarizeTrip(trip, companyNames.get(trip.company_id)),
        disabled: isOver(trip.status),
      })}
      emptyState={{
        icon: 'calendar-outline',
        title: 'No upcoming trips',
        message: 'A booking is a seat on a trip.',
        actionLabel: 'Schedule a trip',
        onAction: onCreateTrip,
      }}
      {...sheetProps}
    />
  );
}

/**
 * `startCreate(kind)` opens an editor, after asking for the trip of a booking, or for the company
 * when an agent has not filtered by one. `sheet` is the menu or the question to render.
 */
export function useCreateFlow({ role, companyId }) {
  const { openDetail } = useDetailNavigation();
  const [step, setStep] = useState(null);
  const closeSheet = () => setStep(null);

  function startCreate(kind) {
    const { screen, needsCompany, needsTrip } = TARGETS[kind];
    if (needsTrip) {
      setStep({ name: 'trip', screen });
    } else if (needsCompany && role === 'agent' && !companyId) {
      setStep({ name: 'company', screen });
    } else {
      closeSheet();
      openDetail(screen, needsCompany ? { companyId } : {});
    }
  }

  const sheets = {
    menu: <CreateMenu role={role} onSelect={startCreate} onDismiss={closeSheet} />,
    company: (
      <CompanyPickerSheet
        title="Which company?"
        onSelect={(id) => openDetail(step.screen, { companyId: id })}
        onCreateCompany={() => startCreate('company')}
        onDismiss={closeSheet}
      />
    ),
    trip: (
      <TripPickerSheet
        companyId={companyId}
        onSelect={(id) => openDetail(step.screen, { tripId: id })}
        onCreateTrip={() => startCreate('trip')}
        onDismiss={closeSheet}
      />
    ),
  };

  return { startCreate, openMenu: () => setStep({ name: 'menu' }), sheet: sheets[step?.name] };
}
