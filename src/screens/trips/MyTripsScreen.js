import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TripCard } from '../../components/TripCard';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useMyTrips } from '../../hooks/useMyTrips';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { formatLongDate } from '../../utils/time';
import { groupTrips } from '../../utils/tripGroups';
import { NotificationBell } from '../messages/NotificationBell';
import { NextTripFooter } from './NextTripFooter';

const GROUP_LABELS = { today: 'Today', upcoming: 'Upcoming', past: 'Past' };

function buildListItems(groups) {
  return Object.entries(GROUP_LABELS)
    .filter(([name]) => groups[name].length > 0)
    .flatMap(([name, label]) => [{ id: name, label }, ...groups[name]]);
}

const getItemType = (item) => (item.label ? 'label' : 'trip');

export default function MyTripsScreen() {
  const { trips, ...listState } = useMyTrips();
  const now = useNow();
  const { openDetail, detailName, detailParams, isSplit } = useDetailNavigation();
  const groups = groupTrips(trips, now);
  const nextTripId = groups.nextTrip?.id;
  const highlightedTripId = isSplit ? detailParams?.tripId : nextTripId;
  const isPaneEmpty = isSplit && !detailName;

  // Each trip opens by itself only once, so that Android's back button can empty the pane.
  const autoOpenedTripId = useRef(null);
  useEffect(() => {
    if (!isPaneEmpty || !nextTripId || autoOpenedTripId.current === nextTripId) return;
    autoOpenedTripId.current = nextTripId;
    openDetail('TripDetail', { tripId: nextTripId });
  }, [isPaneEmpty, nextTripId, openDetail]);

  function renderItem({ item, index }) {
    if (item.label) return <SectionLabel label={item.label} style={index > 0 && styles.label} />;
    return (
      <TripCard
        trip={item}
        now={now}
        isHighlighted={item.id === highlightedTripId}
        onPress={() => openDetail('TripDetail', { tripId: item.id })}
        footer={item.id === nextTripId && <NextTripFooter trip={item} now={now} />}
      />
    );
  }

  return (
    <Screen
      layout="fixed"
      eyebrow={formatLongDate(now)}
      title="My trips"
      actions={<NotificationBell />}
    >
      <PagedList
        list={{ items: buildListItems(groups), ...listState }}
        renderItem={renderItem}
        getItemType={getItemType}
        empty={
          <EmptyState
            icon="bus-outline"
            title="No trips assigned yet"
            message="When operations assigns you a trip, it appears here and you get a notification."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md },
});
