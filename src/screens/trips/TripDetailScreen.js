import { ActionTiles } from '../../components/ActionTiles';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SeatMap } from '../../components/SeatMap';
import { Stack } from '../../components/Stack';
import { useManifest } from '../../hooks/useManifest';
import { useNow } from '../../hooks/useNow';
import { useScreenWidth } from '../../hooks/useScreenWidth';
import { useSession } from '../../hooks/useSession';
import { isOver } from '../../utils/statusRules';
import { joinDetails } from '../../utils/text';
import { formatTripSchedule } from '../../utils/tripText';
import { NoticeList } from '../messages/NoticeList';
import { TripInstructions } from '../messages/TripInstructions';
import { BoardingCard } from './BoardingCard';
import { BusCard } from './BusCard';
import { CancelledBanner } from './CancelledBanner';
import { ManifestFallback } from './ManifestFallback';
import { NotesCard } from './NotesCard';
import { StaffLinksCard } from './StaffLinksCard';
import { StatusButton } from './StatusButton';
import { StopsCard } from './StopsCard';
import { getTripShortcuts } from './tripShortcuts';

const TWO_COLUMN_WIDTH = 640;

export default function TripDetailScreen({ navigation, route }) {
  const { tripId } = route.params;
  const manifest = useManifest(tripId);
  const { isStaff } = useSession();
  const now = useNow();
  const isWide = useScreenWidth() >= TWO_COLUMN_WIDTH;
  const { trip, bookings } = manifest;

  if (!trip) return <ManifestFallback title="Trip" manifest={manifest} />;

  const isCancelled = trip.status === 'cancelled';
  const openScreen = (name, params = { tripId }) => navigation.navigate(name, params);

  function openSeat(seat, booking) {
    if (booking) openScreen('Ticket', { bookingId: booking.id });
    else openScreen('BookingEditor', { tripId, seat });
  }

  const shortcuts = getTripShortcuts(trip, isStaff).map(({ screen, params, ...tile }) => ({
    ...tile,
    onPress: () => openScreen(screen, params),
  }));
  const boardingCard = !isCancelled && (
    <BoardingCard trip={trip} savedAt={manifest.savedAt} now={now} />
  );
  const stopsCard = <StopsCard trip={trip} bookings={bookings} now={now} />;
  const infoCards = (
    <>
      <BusCard bus={trip.bus} />
      <NotesCard notes={trip.notes} now={now} />
      {isStaff && <NoticeList tripId={tripId} />}
      {isStaff && <StaffLinksCard isCancelled={isCancelled} onOpen={openScreen} />}
    </>
  );
  const seatMap = isStaff && (
    <SeatMap
      mode="boarding"
      seatCount={trip.bus.seats}
      bookings={bookings}
      onSeatPress={isOver(trip.status) ? undefined : openSeat}
    />
  );

  return (
    <Screen
      title={trip.route_name}
      caption={joinDetails(
        formatTripSchedule(trip),
        isStaff && (trip.captain_name ?? 'No captain'),
      )}
      footer={
        trip.status !== 'arrived' && <StatusButton trip={trip} bookings={bookings} now={now} />
      }
      onRefresh={manifest.refetch}
      isRefreshing={manifest.isRefreshing}
    >
      {isCancelled && <CancelledBanner reason={trip.cancel_reason} />}
      {!isStaff && !isCancelled && <TripInstructions tripId={tripId} />}
      {trip.attention.includes('scan_conflict') && (
        <Notice
          tone="danger"
          title="Scan conflict"
          message="A scan made offline disagrees with the bookings."
          actionLabel="See what happened"
          onAction={() => openScreen('ScanHistory')}
        />
      )}
      {!isWide && boardingCard}
      <ActionTiles actions={shortcuts} />
      {isWide ? (
        <Row align="flex-start">
          <Stack fill>
            {boardingCard}
            {stopsCard}
            {isStaff && infoCards}
          </Stack>
          <Stack fill>{isStaff ? seatMap : infoCards}</Stack>
        </Row>
      ) : (
        <>
          {stopsCard}
          {infoCards}
          {seatMap}
        </>
      )}
    </Screen>
  );
}
