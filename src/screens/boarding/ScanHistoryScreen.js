import { useEffect } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useInbox } from '../../hooks/useInbox';
import { useManifest } from '../../hooks/useManifest';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import { describeTrip } from '../operations/recordSummaries';
import { ScanHistoryCard } from './ScanHistoryCard';

export default function ScanHistoryScreen({ route }) {
  const { tripId } = route.params;
  const { trip } = useManifest(tripId);
  const validations = usePagedList('listValidations', { tripId });
  const { markTripRead } = useInbox();
  const now = useNow();
  const isShowingConflict =
    trip?.attention.includes('scan_conflict') && validations.items.length > 0;

  // A conflict keeps the trip under "Needs action" until its notification is read.
  useEffect(() => {
    if (isShowingConflict) markTripRead(tripId);
  }, [isShowingConflict, markTripRead, tripId]);

  return (
    <Screen layout="fixed" title="Scan history" caption={trip && describeTrip(trip)}>
      <PagedList
        list={validations}
        renderItem={({ item }) => <ScanHistoryCard validation={item} now={now} />}
        empty={
          <EmptyState
            icon="qr-code-outline"
            title="No scans yet"
            message="Every ticket that is scanned or typed in for this trip is listed here."
          />
        }
      />
    </Screen>
  );
}
