import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { colors, spacing } from '../../../styles/tokens';
import { BOOKING_STATES } from '../../../utils/labels';
import { joinDetails, joinSpokenParts, pluralize } from '../../../utils/text';
import { SYNC_LABELS, SyncLabel } from '../SyncLabel';

/** Memoised: a scan changes one booking object, and only its row renders again. */
export const PassengerRow = memo(function PassengerRow({ booking, onSelect, onLongPress }) {
  const hasLargeText = useHasLargeText();
  const state = BOOKING_STATES[booking.state];
  const syncState = booking.state === 'boarded' ? booking.sync_state : undefined;
  const tickets = pluralize(booking.ticket_count, 'ticket');
  const statePill = <Pill label={state.label} tone={state.tone} icon={state.icon} />;
  const spokenLabel = joinSpokenParts(
    `Seat ${booking.seat}`,
    booking.passenger_name,
    state.label,
    SYNC_LABELS[syncState]?.label,
    tickets,
    booking.booking_code,
  );

  return (
    <TouchableRipple
      role="button"
      aria-label={spokenLabel}
      onPress={() => onSelect(booking.id)}
      onLongPress={() => onLongPress(booking)}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
    >
      <Row style={styles.row}>
        <IconTile text={booking.seat} tone={state.tone} />
        <Stack fill gap={2} align="flex-start">
          <AppText numberOfLines={3} style={styles.name}>
            {booking.passenger_name}
          </AppText>
          <AppText variant="caption">{joinDetails(booking.booking_code, tickets)}</AppText>
          <SyncLabel syncState={syncState} />
          {hasLargeText && statePill}
        </Stack>
        {!hasLargeText && statePill}
      </Row>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  name: { maxWidth: '100%' },
});
