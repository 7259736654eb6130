import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useManifest } from '../../hooks/useManifest';
import { isOver } from '../../utils/statusRules';
import { ManifestFallback } from '../trips/ManifestFallback';
import { PassengerList } from './passengers/PassengerList';
import { PrintButton } from './passengers/PrintButton';

const TITLE = 'Passenger list';

export default function PassengerListScreen({ navigation, route }) {
  const { tripId } = route.params;
  const manifest = useManifest(tripId);
  const { trip } = manifest;

  if (!trip) return <ManifestFallback title={TITLE} manifest={manifest} skeletonShape="row" />;

  return (
    <Screen
      layout="fixed"
      title={TITLE}
      caption={`${trip.validated_count} of ${trip.booked_count} boarded`}
      actions={<PrintButton manifest={manifest} />}
      footer={
        !isOver(trip.status) && (
          <Button
            icon="qr-code-outline"
            label="Scan tickets"
            onPress={() => navigation.navigate('ScanTickets', { tripId }, { pop: true })}
          />
        )
      }
    >
      <PassengerList manifest={manifest} />
    </Screen>
  );
}
