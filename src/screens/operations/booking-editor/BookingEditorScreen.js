import { StackActions } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { useManifest } from '../../../hooks/useManifest';
import { useServices } from '../../../hooks/useServices';
import { api } from '../../../store/api';
import { requireText } from '../../../utils/formRules';
import { getRemainingCapacity } from '../../../utils/seats';
import { ClosePaneButton } from '../editors/ClosePaneButton';
import { ConfirmedAction } from '../editors/ConfirmedAction';
import { EditorFooter } from '../editors/EditorFooter';
import { getChangedValues, KEEP_EDITS, MAX_NAME_LENGTH } from '../editors/formValues';
import { LoadingScreen } from '../editors/LoadingScreen';
import { useEditor } from '../editors/useEditor';
import { useSaveRecord } from '../editors/useSaveRecord';
import { describeTrip } from '../recordSummaries';
import { getClosedReason } from '../trip-editor/tripForm';
import { sendWithUnusedCode } from './bookingCode';
import { getSeatConflict, SeatFields } from './SeatFields';
import { StopPickers } from './StopPickers';

const PHONE_RULES = {
  pattern: { value: /^\s*(\+?[\d\s().-]{3,29})?\s*$/, message: 'Enter a valid phone number' },
};

export default function BookingEditorScreen({ route }) {
  const { tripId, bookingId, seat } = route.params;
  const manifest = useManifest(tripId);
  const { trip, bookings } = manifest;
  const booking = bookings.find(({ id }) => id === bookingId);

  if (!trip || (bookingId && !booking)) {
    return <LoadingScreen title={bookingId ? 'Edit booking' : 'New booking'} query={manifest} />;
  }
  return (
    <BookingForm
      key={bookingId ?? tripId}
      trip={trip}
      bookings={bookings}
      booking={booking}
      initialSeat={seat}
    />
  );
}

function toBookingValues(booking, trip, initialSeat) {
  return {
    passenger_name: booking?.passenger_name ?? '',
    passenger_phone: booking?.passenger_phone ?? '',
    external_reference: booking?.external_reference ?? '',
    board_stop_id: booking?.board_stop_id ?? trip.stops[0].id,
    alight_stop_id: booking?.alight_stop_id ?? trip.stops.at(-1).id,
    ticket_count: booking?.ticket_count ?? 1,
    seat: booking?.seat ?? initialSeat ?? null,
  };
}

function getDisabledReason(trip, booking, otherBookings) {
  if (booking?.state === 'cancelled') return 'This booking was cancelled.';
  const isFull = getRemainingCapacity(trip.bus.seats, otherBookings) <= 0;
  return getClosedReason(trip) ?? (isFull ? 'The bus is full.' : undefined);
}

function BookingForm({ trip, bookings, booking, initialSeat }) {
  const { random } = useServices();
  const [createBooking] = api.useCreateBookingMutation();
  const [updateBooking] = api.useUpdateBookingMutation();
  const form = useForm({
    values: toBookingValues(booking, trip, initialSeat),
    resetOptions: KEEP_EDITS,
  });
  const { control } = form;
  const seat = useWatch({ control, name: 'seat' });

  const { recordId, saveRecord } = useSaveRecord(booking, {
    create: (values) =>
      sendWithUnusedCode(random, (code) =>
        createBooking({ body: { ...values, trip_id: trip.id, booking_code: code } }).unwrap(),
      ),
    update: (savedBooking, values) =>
      updateBooking({
        bookingId: savedBooking.id,
        body: getChangedValues(values, savedBooking),
      }).unwrap(),
  });
  const otherBookings = bookings.filter(({ id }) => id !== recordId);

  const editor = useEditor(form, async (values) => {
    await saveRecord({
      ...values,
      passenger_phone: values.passenger_phone.trim() || null,
      external_reference: values.external_reference.trim() || null,
    });
    if (booking) return { message: 'Booking saved' };
    return {
      message: `Seat ${values.seat} booked`,
      stackAction: StackActions.replace('Ticket', { bookingId: recordId }),
    };
  });

  async function cancelBooking() {
    await updateBooking({ bookingId: booking.id, body: { state: 'cancelled' } }).unwrap();
    editor.close({ message: 'Booking cancelled' });
  }

  const disabledReason = getDisabledReason(trip, booking, otherBookings);
  // The map is taller than the screen, so the seat's error stands beside the button.
  const seatError = getSeatConflict(seat, otherBookings) ?? form.formState.errors.seat?.message;
  const createLabel = seat ? `Book seat ${seat}` : 'Book a seat';

  return (
    <Screen
      title={booking ? 'Edit booking' : 'New booking'}
      caption={describeTrip(trip)}
      actions={<ClosePaneButton />}
      layout="form"
      footer={
        <EditorFooter
          submission={editor}
          label={booking ? 'Save booking' : createLabel}
          error={seatError}
          disabledReason={disabledReason}
        />
      }
    >
      <FormTextField
        control={control}
        name="passenger_name"
        label="Passenger name"
        rules={requireText('Enter the passenger’s name', MAX_NAME_LENGTH)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <StopPickers control={control} trip={trip} />
      <SeatFields control={control} seatCount={trip.bus.seats} otherBookings={otherBookings} />
      <FormTextField
        control={control}
        name="passenger_phone"
        label="Phone"
        placeholder="Optional"
        hint="Lets the captain call a passenger who is late."
        rules={PHONE_RULES}
        inputMode="tel"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="external_reference"
        label="Marketplace reference"
        placeholder="Optional"
        hint="Imports and the marketplace find this booking by it."
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {booking && !disabledReason && (
        <ConfirmedAction
          label="Cancel booking"
          icon="close-circle-outline"
          confirmation={{
            title: `Cancel the booking of ${booking.passenger_name}?`,
            message: `Seat ${booking.seat} becomes free and the ticket stops working. This cannot be undone.`,
            cancelLabel: 'Keep booking',
          }}
          onConfirm={cancelBooking}
        />
      )}
    </Screen>
  );
}
