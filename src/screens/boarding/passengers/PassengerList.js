import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { formatTime } from '../../../utils/time';
import { ALL_STATES, buildPassengerItems, buildStateFilters } from './passengerGroups';
import { PassengerRow } from './PassengerRow';
import { PassengerSheet } from './PassengerSheet';
import { usePassengerActions } from './usePassengerActions';

const getItemType = (item) => (item.stop ? 'stop' : 'passenger');

/** The search, the filters and the passengers of `manifest`, a loaded result of useManifest. */
export function PassengerList({ manifest }) {
  const { trip, bookings, refetch, isRefreshing } = manifest;
  const [search, setSearch] = useState('');
  const [state, setState] = useState(ALL_STATES);
  const [selectedId, setSelectedId] = useState(null);
  const actions = usePassengerActions(trip);
  const items = buildPassengerItems({ trip, bookings, search, state });
  const selectedBooking = bookings.find((booking) => booking.id === selectedId);

  function clearFilters() {
    setSearch('');
    setState(ALL_STATES);
  }

  function renderItem({ item }) {
    if (item.stop) return <StopHeader {...item} />;
    return (
      <PassengerRow booking={item} onSelect={setSelectedId} onLongPress={actions.confirmNoShow} />
    );
  }

  if (trip.booked_count === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No bookings yet"
        message="Passengers appear here as soon as they book."
      />
    );
  }
  return (
    <Stack fill gap={0}>
      <Stack gap="sm" style={styles.filters}>
        <SearchField value={search} onChangeText={setSearch} placeholder="Name or booking ID" />
        <FilterChips
          label="Passenger state"
          options={buildStateFilters(bookings)}
          value={state}
          onChange={setState}
        />
      </Stack>
      <PagedList
        list={{ items, refetch, isRefreshing }}
        renderItem={renderItem}
        getItemType={getItemType}
        gap={0}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            icon="search-outline"
            title="No passengers match"
            actionLabel="Show everyone"
            onAction={clearFilters}
          />
        }
      />
      {selectedBooking && (
        <PassengerSheet
          trip={trip}
          booking={selectedBooking}
          actions={actions}
          onDismiss={() => setSelectedId(null)}
        />
      )}
    </Stack>
  );
}

function StopHeader({ stop, time, uncheckedCount }) {
  return (
    <SectionLabel
      label={joinDetails(stop.name, formatTime(time))}
      detail={uncheckedCount > 0 ? `${uncheckedCount} to board` : 'Nobody to board'}
      style={styles.stopHeader}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  list: { paddingBottom: spacing.lg },
  stopHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
