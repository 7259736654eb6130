import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { formatDate, formatDateTime } from '../../../utils/time';
import { RecordSummary } from '../RecordSummary';

function formatUsage({ revoked_at, last_used_at }) {
  if (revoked_at) return `Revoked ${formatDateTime(revoked_at)}`;
  return last_used_at ? `Last used ${formatDateTime(last_used_at)}` : 'Not used yet';
}

export function ApiKeyCard({ apiKey, onRevoke }) {
  const isActive = apiKey.revoked_at === null;
  const tone = isActive ? 'success' : 'neutral';
  return (
    <Card>
      <RecordSummary
        tile={{ icon: 'key-outline', tone: isActive ? 'accent' : 'neutral' }}
        label={apiKey.name}
        labelColor={isActive ? 'textPrimary' : 'textSecondary'}
        caption={`${apiKey.key_prefix}…`}
        status={{ label: isActive ? 'Active' : 'Revoked', tone }}
      />
      <Row>
        <Stack fill gap={2}>
          <AppText variant="bodySmall">{formatUsage(apiKey)}</AppText>
          <AppText variant="caption">
            {`Created ${formatDate(apiKey.created_at)} by ${apiKey.created_by_name}`}
          </AppText>
        </Stack>
        {isActive && (
          <Button
            variant="dangerText"
            label="Revoke"
            aria-label={`Revoke ${apiKey.name}`}
            onPress={onRevoke}
          />
        )}
      </Row>
    </Card>
  );
}
