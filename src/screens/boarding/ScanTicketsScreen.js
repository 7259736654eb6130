import { useCallback } from 'react';

import { useManifest } from '../../hooks/useManifest';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { ManifestFallback } from '../trips/ManifestFallback';
import { ScannerContext, ScannerLayout } from './scanner/ScannerLayout';
import { useScanner } from './scanner/useScanner';

const TITLE = 'Scan tickets';

export default function ScanTicketsScreen({ navigation, route }) {
  const { tripId } = route.params;
  const manifest = useManifest(tripId);
  const openPassengers = useCallback(
    () => navigation.navigate('PassengerList', { tripId }, { pop: true }),
    [navigation, tripId],
  );

  if (!manifest.trip) return <ManifestFallback title={TITLE} manifest={manifest} />;
  return <Scanner key={tripId} manifest={manifest} onOpenPassengers={openPassengers} />;
}

function Scanner({ manifest, onOpenPassengers }) {
  const { trip } = manifest;
  const { scan, checkTicket } = useScanner(trip);
  return (
    <ScannerContext value={{ manifest, scan }}>
      <ScannerLayout
        title={TITLE}
        caption={joinDetails(formatTime(trip.depart_at), trip.route_name)}
        onCheck={checkTicket}
        onOpenPassengers={onOpenPassengers}
      />
    </ScannerContext>
  );
}
