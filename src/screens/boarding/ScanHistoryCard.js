import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { SCAN_RESULTS } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { parseTicket } from '../../utils/ticketRules';
import { formatTimeOrDateTime } from '../../utils/time';

const CONFLICTS = {
  boarded_but_rejected: 'The phone showed Valid, so this passenger may be on the bus.',
  rejected_but_valid: 'The phone refused this valid ticket. It must be scanned again.',
  scanned_after_reassignment: 'Scanned after the trip was given to another captain.',
  scanned_after_cancellation: 'Scanned after the trip was cancelled.',
};

function getTitle({ booking, scanned_value: scannedValue }) {
  return booking?.passenger_name ?? parseTicket(scannedValue)?.bookingCode ?? 'Not a ticket';
}

export function ScanHistoryCard({ validation, now }) {
  const { booking, undone_at: undoneAt, conflict_reason: conflictReason } = validation;
  const result = SCAN_RESULTS[validation.result];
  const describeEvent = (time, name) => joinDetails(formatTimeOrDateTime(time, now), name);

  return (
    <Card accessible>
      <Row>
        <IconTile
          icon={booking ? undefined : 'help'}
          text={booking?.seat}
          tone={undoneAt ? 'neutral' : result.tone}
        />
        <Stack fill gap={2}>
          <AppText numberOfLines={2}>{getTitle(validation)}</AppText>
          <AppText variant="caption">
            {joinDetails(describeEvent(validation.at, validation.by_name), booking?.booking_code)}
          </AppText>
        </Stack>
      </Row>
      <Row wrap gap={6}>
        <Pill label={result.label} tone={result.tone} />
        {validation.is_offline && <Pill label="Offline" icon="cloud-offline-outline" />}
        {undoneAt && <Pill label="Undone" icon="arrow-undo-outline" />}
        {conflictReason && <Pill label="Conflict" tone="accent" icon="git-compare-outline" />}
      </Row>
      {conflictReason && <AppText variant="bodySmall">{CONFLICTS[conflictReason]}</AppText>}
      {undoneAt && (
        <AppText variant="caption">
          {`Undone ${describeEvent(undoneAt, validation.undone_by_name)}`}
        </AppText>
      )}
    </Card>
  );
}
