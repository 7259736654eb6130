import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { getValidationWindow } from '../../utils/ticketRules';
import { OfflineReadiness } from './OfflineReadiness';

export function NextTripFooter({ trip, now }) {
  const navigation = useNavigation();
  return (
    <>
      <Button
        variant={getValidationWindow(trip, now) === 'open' ? 'primary' : 'secondary'}
        icon="qr-code-outline"
        label="Scan tickets"
        onPress={() => navigation.navigate('ScanTickets', { tripId: trip.id })}
      />
      <OfflineReadiness savedAt={trip.saved_at} now={now} />
    </>
  );
}
