import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { StopTimeline } from '../../../components/StopTimeline';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { BOOKING_STATES } from '../../../utils/labels';
import { findStop, getStopTime } from '../../../utils/stops';
import { joinDetails, pluralize } from '../../../utils/text';
import { formatTimeOrDateTime } from '../../../utils/time';
import { SyncLabel } from '../SyncLabel';
import { listPassengerActions } from './passengerActionList';

/** `actions` is the result of usePassengerActions. */
export function PassengerSheet({ trip, booking, actions, onDismiss }) {
  const { isStaff } = useSession();
  const now = useNow();
  const [runningName, setRunningName] = useState(null);
  const state = BOOKING_STATES[booking.state];
  const journeyStops = [booking.board_stop_id, booking.alight_stop_id]
    .map((stopId) => findStop(trip, stopId))
    .filter(Boolean)
    .map((stop) => ({ ...stop, time: getStopTime(trip, stop) }));

  async function runAction(name) {
    setRunningName(name);
    await actions[name](booking);
    onDismiss();
  }

  return (
    <Sheet
      title={booking.passenger_name}
      caption={joinDetails(booking.booking_code, pluralize(booking.ticket_count, 'ticket'))}
      onDismiss={onDismiss}
    >
      <Card>
        <Row wrap>
          <IconTile text={booking.seat} tone={state.tone} />
          <Stack gap={0} style={styles.seat}>
            <AppText>{`Seat ${booking.seat}`}</AppText>
            {booking.state === 'boarded' && (
              <>
                <AppText variant="caption">
                  {`Boarded ${formatTimeOrDateTime(booking.validated_at, now)}`}
                </AppText>
                <SyncLabel syncState={booking.sync_state} />
              </>
            )}
          </Stack>
          <Pill label={state.label} tone={state.tone} icon={state.icon} />
        </Row>
        <StopTimeline stops={journeyStops} />
      </Card>
      {listPassengerActions({ trip, booking, isStaff, now }).map(({ name, blocker, ...button }) => (
        <Button
          key={name}
          {...button}
          disabled={Boolean(blocker || runningName)}
          disabledReason={blocker}
          isLoading={name === runningName}
          onPress={() => runAction(name)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  seat: { flexGrow: 1, flexShrink: 1 },
});
