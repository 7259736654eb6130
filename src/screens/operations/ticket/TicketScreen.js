import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionTiles } from '../../../components/ActionTiles';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../hooks/useServices';
import { api } from '../../../store/api';
import { sizes, spacing } from '../../../styles/tokens';
import { isOver } from '../../../utils/statusRules';
import { formatDateTime } from '../../../utils/time';
import { LoadingScreen } from '../editors/LoadingScreen';
import { TicketCard } from './TicketCard';
import { createTicketDocument } from './ticketDocument';

export default function TicketScreen({ route }) {
  const bookingQuery = api.useGetBookingQuery({ bookingId: route.params.bookingId });
  const booking = bookingQuery.currentData;
  const tripQuery = api.useGetTripQuery({ tripId: booking?.trip_id }, { skip: !booking });
  const trip = tripQuery.currentData;

  if (!booking || !trip) {
    return <LoadingScreen title="Ticket" query={booking ? tripQuery : bookingQuery} />;
  }
  return <Ticket booking={booking} trip={trip} />;
}

function getStateNotice(booking, trip) {
  if (booking.state === 'cancelled') return { tone: 'danger', title: 'Booking cancelled' };
  if (trip.status === 'cancelled') {
    return { tone: 'danger', title: 'Trip cancelled', message: trip.cancel_reason };
  }
  if (booking.state === 'boarded') {
    return { tone: 'success', title: `Boarded ${formatDateTime(booking.validated_at)}` };
  }
  return booking.state === 'no_show' ? { tone: 'accent', title: 'Marked as a no-show' } : null;
}

function Ticket({ booking, trip }) {
  const navigation = useNavigation();
  const { documents, locale } = useServices();
  const [shareStatus, setShareStatus] = useState('idle');
  const notice = getStateNotice(booking, trip);
  const isValid = booking.state !== 'cancelled' && trip.status !== 'cancelled';
  const isTripOpen = !isOver(trip.status);

  async function shareTicket() {
    setShareStatus('sharing');
    try {
      const timeZone = locale.getTimeZone();
      await documents.sharePdf(await createTicketDocument({ booking, trip, timeZone }));
      setShareStatus('idle');
    } catch {
      setShareStatus('failed');
    }
  }

  return (
    <Screen
      title="Ticket"
      caption={trip.route_name}
      contentStyle={styles.content}
      actions={
        isValid &&
        isTripOpen && (
          <IconButton
            icon="create-outline"
            label="Edit booking"
            onPress={() =>
              navigation.navigate('BookingEditor', { tripId: trip.id, bookingId: booking.id })
            }
          />
        )
      }
      footer={
        <>
          {shareStatus === 'failed' && (
            <Notice tone="danger" message="The ticket could not be shared. Try again." />
          )}
          <Button
            label="Share ticket"
            icon="share-social-outline"
            isLoading={shareStatus === 'sharing'}
            disabled={!isValid}
            disabledReason="A cancelled ticket cannot be shared."
            onPress={shareTicket}
          />
        </>
      }
    >
      {notice && <Notice {...notice} />}
      <TicketCard booking={booking} trip={trip} isValid={isValid} />
      <ActionTiles
        actions={[
          {
            icon: 'bus-outline',
            label: 'Open trip',
            onPress: () => navigation.navigate('TripDetail', { tripId: trip.id }, { pop: true }),
          },
          {
            icon: 'add-circle-outline',
            label: 'Next booking',
            disabled: !isTripOpen,
            onPress: () => navigation.replace('BookingEditor', { tripId: trip.id }),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: sizes.dialogWidth + 2 * spacing.lg, alignSelf: 'center' },
});
