import { StyleSheet } from 'react-native';

import { TRIP_STATUSES } from '../utils/labels';
import { getTripWarnings } from '../utils/tripText';
import { Pill } from './Pill';
import { Row } from './Row';

export function TripStatusPills({ trip, now }) {
  const { label, tone } = TRIP_STATUSES[trip.status];
  return (
    <Row wrap gap={6} style={styles.pills}>
      <Pill label={label} tone={tone} />
      {getTripWarnings(trip, now).map((warning) => (
        <Pill key={warning} label={warning} tone="danger" />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1 },
});
