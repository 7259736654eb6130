import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { joinDetails, pluralize } from '../../../utils/text';
import { RecordSummary } from '../RecordSummary';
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
      <RecordSummary
        tile={{ text: String(row.seat ?? '–'), tone, size: 44 }}
        label={row.passenger_name || 'No name'}
        labelColor={row.passenger_name ? 'textPrimary' : 'textMuted'}
        caption={joinDetails(`Row ${row.row}`, row.external_reference)}
        status={{ label, tone }}
      />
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
