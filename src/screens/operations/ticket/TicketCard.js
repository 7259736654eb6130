import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StopTimeline } from '../../../components/StopTimeline';
import { colors, gradients, radii, spacing } from '../../../styles/tokens';
import { pluralize } from '../../../utils/text';
import { getTicketStops } from './ticketStops';

const QR_CODE_SIZE = 232;
// Four modules of the 33-module code that a ticket's payload needs.
const QUIET_ZONE = Math.ceil((QR_CODE_SIZE * 4) / 33);

function TicketCode({ booking, isValid }) {
  if (!isValid) {
    return <EmptyState isCompact icon="ban-outline" title="This ticket can no longer be used." />;
  }
  return (
    <View accessible role="img" aria-label="Ticket QR code" style={styles.code}>
      <QRCode
        value={booking.qr_payload}
        size={QR_CODE_SIZE}
        quietZone={QUIET_ZONE}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

export function TicketCard({ booking, trip, isValid }) {
  return (
    <Card style={styles.ticket}>
      <LinearGradient
        colors={gradients.accent}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.header}
      >
        <AppText variant="label" color="onAccent">
          Booking ID
        </AppText>
        <AppText
          selectable
          variant="hero"
          color="onAccent"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.bookingCode}
        >
          {booking.booking_code}
        </AppText>
      </LinearGradient>
      <TicketCode booking={booking} isValid={isValid} />
      <View aria-hidden>
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={colors.outline} strokeDasharray="6 5" />
        </Svg>
      </View>
      <Stack gap="lg" style={styles.details}>
        <Stack gap={0}>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="caption">Passenger</AppText>
            <AppText variant="caption">{pluralize(booking.ticket_count, 'ticket')}</AppText>
          </Row>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="heading" style={styles.passengerName}>
              {booking.passenger_name}
            </AppText>
            <AppText variant="heading" color="accent">
              Seat {booking.seat}
            </AppText>
          </Row>
        </Stack>
        <StopTimeline stops={getTicketStops(booking, trip)} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: spacing.xl, padding: 0, borderRadius: radii.resultCard },
  header: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  bookingCode: { letterSpacing: 5 },
  code: { alignSelf: 'center', borderRadius: radii.input, overflow: 'hidden' },
  passengerName: { maxWidth: '100%' },
  details: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
