import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StopTimeline } from '../../components/StopTimeline';
import { summarizeStops } from './stopSummaries';

const MAX_UNCOLLAPSED_STOP_COUNT = 8;
const COLLAPSED_STOP_COUNT = 5;

// The app does not track the bus, so it is drawn only where the status says it stands.
function getBusIndex(trip) {
  return { scheduled: 0, arrived: trip.stops.length - 1 }[trip.status];
}

export function StopsCard({ trip, bookings, now }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const stops = summarizeStops(trip, bookings, now);
  const isCollapsible = stops.length > MAX_UNCOLLAPSED_STOP_COUNT;
  const visibleCount = isCollapsible && !isExpanded ? COLLAPSED_STOP_COUNT : stops.length;

  return (
    <Card title="Stops">
      <StopTimeline stops={stops} visibleCount={visibleCount} currentIndex={getBusIndex(trip)} />
      {isCollapsible && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Show fewer stops' : `Show all ${stops.length} stops`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
