import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { TripCard } from '../../../components/TripCard';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/tokens';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatRelativeDay } from '../../../utils/time';
import { getNoMatchesState } from '../emptyStates';
import { useSearch } from '../useSearch';
import { DayBar } from './DayBar';
import { DayFigures } from './DayFigures';
import { SetupGuide } from './SetupGuide';
import { buildTripRows } from './tripRows';
import { useCompanyNames } from './useCompanyNames';
import { useDayTrips } from './useDayTrips';

export function TripsTab({ companyId, onCreate }) {
  const { openDetail, detailParams } = useDetailNavigation();
  const now = useNow();
  // Null follows the clock, so a dashboard that stays open moves on at midnight.
  const [chosenDay, setChosenDay] = useState(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { text, setText, search } = useSearch();
  const day = dayjs(chosenDay ?? now).startOf('day');
  const isToday = day.isSame(now, 'day');
  const dayLabel = formatRelativeDay(day, now);
  const { dashboard, attentionTrips, list } = useDayTrips({ companyId, day, isToday, search });
  const companyNames = useCompanyNames(companyId);
  const needsSetup = dashboard?.has_trips === false;

  const rows = buildTripRows({
    attentionTrips: search ? [] : attentionTrips,
    trips: list.items,
    label: search ? `${dayLabel} and later` : dayLabel,
  });

  function closeSearch() {
    setText('');
    setIsSearchOpen(false);
  }

  function renderRow({ item }) {
    if (item.type === 'label') return <SectionLabel label={item.label} />;
    return (
      <TripCard
        isStaff
        trip={item.trip}
        now={now}
        companyName={companyNames.get(item.trip.company_id)}
        isHighlighted={item.id === detailParams?.tripId}
        onPress={() => openDetail('TripDetail', { tripId: item.id })}
      />
    );
  }

  function renderControls() {
    if (isSearchOpen) {
      return (
        <Row gap="sm">
          <Stack fill>
            <SearchField
              autoFocus
              value={text}
              onChangeText={setText}
              placeholder="Route, plate or captain"
            />
          </Stack>
          <Button label="Cancel" variant="text" onPress={closeSearch} />
        </Row>
      );
    }
    return (
      <>
        <DayBar
          day={day}
          onChange={(date) => setChosenDay(dayjs(date).isSame(now, 'day') ? null : date)}
          onSearch={() => setIsSearchOpen(true)}
        />
        {!isToday && (
          <Button
            label="Back to today"
            variant="text"
            onPress={() => setChosenDay(null)}
            style={styles.today}
          />
        )}
        <DayFigures dashboard={dashboard} dayLabel={dayLabel} />
      </>
    );
  }

  function renderEmptyState() {
    if (needsSetup) return <SetupGuide dashboard={dashboard} onCreate={onCreate} />;
    if (search) return <EmptyState {...getNoMatchesState(search)} />;
    return (
      <EmptyState
        icon="calendar-outline"
        title={isToday ? 'No trips today' : 'No trips on this day'}
        message="Schedule one, or look at another day."
        actionLabel="Schedule a trip"
        onAction={() => onCreate('trip')}
      />
    );
  }

  return (
    <PagedList
      list={{ ...list, items: list.isLoading ? [] : rows }}
      renderItem={renderRow}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        needsSetup ? null : (
          <Stack style={styles.header}>
            {renderControls()}
            {list.error && rows.length > 0 && (
              <Notice
                tone="danger"
                title="This list is incomplete"
                message={getErrorMessage(list.error)}
                actionLabel="Retry"
                onAction={list.refetch}
              />
            )}
          </Stack>
        )
      }
      empty={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.lg },
  today: { marginVertical: -spacing.md },
});
