import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { TripStatusPills } from '../../components/TripStatusPills';
import { formatTimeOrDateTime } from '../../utils/time';
import { OfflineReadiness } from './OfflineReadiness';

const STATUS_TIME_PREFIXES = {
  departed: 'Left at',
  in_progress: 'On the road since',
  arrived: 'Arrived at',
};

export function BoardingCard({ trip, savedAt, now }) {
  const { validated_count: boardedCount, booked_count: bookedCount } = trip;
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Row
          accessible
          role="group"
          aria-label={`${boardedCount} of ${bookedCount} boarded`}
          gap="xs"
          align="baseline"
        >
          <AppText variant="hero" isTabular>
            {boardedCount}
          </AppText>
          <AppText variant="paragraph" color="textSecondary" isTabular>
            {`/ ${bookedCount} boarded`}
          </AppText>
        </Row>
        <TripStatusPills trip={trip} now={now} />
      </Row>
      <ProgressBar value={boardedCount} total={bookedCount} />
      {trip.status !== 'scheduled' && (
        <AppText variant="caption">{`${STATUS_TIME_PREFIXES[trip.status]} ${formatTimeOrDateTime(trip.status_changed_at, now)}`}</AppText>
      )}
      <OfflineReadiness savedAt={savedAt} now={now} justify="flex-start" />
    </Card>
  );
}
