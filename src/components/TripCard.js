import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '../styles/tokens';
import { NOTE_CATEGORIES, TRIP_STATUSES } from '../utils/labels';
import { joinSpokenParts, pluralize } from '../utils/text';
import { formatTime, getDayOffset } from '../utils/time';
import { formatDepartureHint, formatNote, getTripWarnings } from '../utils/tripText';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { Stack } from './Stack';
import { TripStatusPills } from './TripStatusPills';
import { useHasLargeText } from './useHasLargeText';

const NO_CAPTAIN = 'No captain';

function getSpokenSummary({ trip, now, isStaff, companyName }) {
  return joinSpokenParts(
    trip.route_name,
    formatTime(trip.depart_at),
    formatDepartureHint(trip, now),
    trip.bus.plate,
    isStaff && (trip.captain_name ?? NO_CAPTAIN),
    companyName,
    TRIP_STATUSES[trip.status].label,
    ...getTripWarnings(trip, now),
    `${trip.validated_count} of ${trip.booked_count} boarded`,
    isStaff && trip.latest_note && formatNote(trip.latest_note),
  );
}

/** `isStaff` adds the captain and the latest note. `footer` may hold controls of its own. */
export function TripCard({
  trip,
  now,
  onPress,
  isHighlighted,
  isStaff = false,
  companyName,
  footer,
}) {
  const buttonProps = {
    onPress,
    'aria-label': getSpokenSummary({ trip, now, isStaff, companyName }),
  };
  const summary = <TripSummary trip={trip} now={now} isStaff={isStaff} companyName={companyName} />;

  if (!footer) {
    return (
      <Card isHighlighted={isHighlighted} {...buttonProps}>
        {summary}
      </Card>
    );
  }
  return (
    <Card isHighlighted={isHighlighted}>
      <PressableScale pressedScale={0.98} {...buttonProps}>
        {summary}
      </PressableScale>
      {footer}
    </Card>
  );
}

function TripSummary({ trip, now, isStaff, companyName }) {
  const hasLargeText = useHasLargeText();
  const hasProgress =
    trip.status !== 'cancelled' &&
    (trip.validated_count > 0 || getDayOffset(trip.depart_at, now) === 0);

  return (
    <Stack>
      <Row wrap align="flex-start">
        <Stack gap={0} style={styles.departure}>
          <AppText variant="heading" isTabular>
            {formatTime(trip.depart_at)}
          </AppText>
          <AppText variant="caption">{formatDepartureHint(trip, now)}</AppText>
        </Stack>
        <Stack gap={2} style={[styles.route, hasLargeText && styles.routeBelow]}>
          <AppText numberOfLines={3}>{trip.route_name}</AppText>
          <AppText variant="caption" numberOfLines={2}>
            {`${trip.bus.plate} · `}
            {isStaff ? <CaptainName trip={trip} /> : pluralize(trip.stop_count, 'stop')}
          </AppText>
          {companyName ? (
            <AppText variant="caption" numberOfLines={2}>
              {companyName}
            </AppText>
          ) : null}
        </Stack>
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <TripStatusPills trip={trip} now={now} />
        <AppText variant="caption" isTabular>
          {`${trip.validated_count} / ${trip.booked_count} boarded`}
        </AppText>
      </Row>
      {hasProgress && <ProgressBar value={trip.validated_count} total={trip.booked_count} />}
      {isStaff && trip.latest_note && <LatestNote note={trip.latest_note} />}
    </Stack>
  );
}

function CaptainName({ trip }) {
  if (trip.captain_name) return trip.captain_name;
  return (
    <AppText variant="caption" color="danger" style={styles.noCaptain}>
      {NO_CAPTAIN}
    </AppText>
  );
}

function LatestNote({ note }) {
  const { icon, tone } = NOTE_CATEGORIES[note.category];
  return (
    <Row gap="sm" style={styles.note}>
      <Icon name={icon} size={16} color={tones[tone].color} />
      <AppText variant="bodySmall" numberOfLines={2} style={styles.noteText}>
        {formatNote(note)}
      </AppText>
      <AppText variant="caption" isTabular maxFontSizeMultiplier={1.3}>
        {formatTime(note.at)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  departure: { minWidth: 72 },

  route: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingTop: 2 },
  routeBelow: { flexBasis: '100%' },
  noCaptain: { fontWeight: '600' },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
  noteText: { flex: 1 },
});
