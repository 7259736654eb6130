import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { joinDetails, pluralize } from '../../../utils/text';
import { BOOKING_ACTIONS } from './bookingActions';
import { FIELD_LABELS, getRowErrorMessage } from './importMessages';

function formatChange({ field, previous_value, value }) {
  return `${FIELD_LABELS[field]}: ${previous_value ?? 'none'} → ${value}`;
}

export function BookingImportRow({ row }) {
  const { label, tone } = BOOKING_ACTIONS[row.action];
  const journey = joinDetails(
    row.board_stop && row.alight_stop && `${row.board_stop} → ${row.alight_stop}`,
    row.ticket_count > 1 && pluralize(row.ticket_count, 'ticket'),
  );

  return (
    <Card accessible>
      <Row>
        <IconTile text={String(row.seat ?? '–')} tone={tone} size={44} />
        <Stack fill gap={2}>
          <AppText color={row.passenger_name ? 'textPrimary' : 'textMuted'} numberOfLines={2}>
            {row.passenger_name || 'No name'}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {joinDetails(`Row ${row.row}`, row.external_reference)}
          </AppText>
        </Stack>
        <Pill label={label} tone={tone} />
      </Row>
      {row.error ? (
        <AppText variant="bodySmall" color="danger">
          {getRowErrorMessage(row.error)}
        </AppText>
      ) : (
        journey !== '' && <AppText variant="caption">{journey}</AppText>
      )}
      {row.changes.length > 0 && (
        <AppText variant="bodySmall" color="info">
          {row.changes.map(formatChange).join('\n')}
        </AppText>
      )}
    </Card>
  );
}
