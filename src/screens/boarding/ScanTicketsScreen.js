import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Pill } from '../../components/Pill';
import { PressableScale } from '../../components/PressableScale';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useManifest } from '../../hooks/useManifest';
import { useScreenWidth } from '../../hooks/useScreenWidth';
import { colors, sizes, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { ManifestFallback } from '../trips/ManifestFallback';
import { PassengerList } from './passengers/PassengerList';
import { CameraPanel } from './scanner/CameraPanel';
import { ManualEntry } from './scanner/ManualEntry';
import { ScanFeedback } from './scanner/ScanFeedback';
import { useScanner } from './scanner/useScanner';

const TITLE = 'Scan tickets';
// Below this height, as on a phone held sideways, the controls would leave no room for the camera.
const MIN_STACKED_HEIGHT = 500;

export default function ScanTicketsScreen({ navigation, route }) {
  const { tripId } = route.params;
  const manifest = useManifest(tripId);
  const openPassengers = useCallback(
    () => navigation.navigate('PassengerList', { tripId }, { pop: true }),
    [navigation, tripId],
  );

  if (!manifest.trip) return <ManifestFallback title={TITLE} manifest={manifest} />;
  return <Scanner key={tripId} manifest={manifest} onOpenPassengers={openPassengers} />;
}

function Scanner({ manifest, onOpenPassengers }) {
  const { trip } = manifest;
  const { width, height } = useWindowDimensions();
  const isShort = height < MIN_STACKED_HEIGHT && width > height;
  const isWide = useScreenWidth() >= sizes.tabletWidth && !isShort;
  const { scan, checkTicket } = useScanner(trip);

  const controls = (
    <Stack>
      <ScanFeedback trip={trip} scan={scan} />
      <ManualEntry onCheck={checkTicket} />
    </Stack>
  );

  return (
    <Screen
      layout="fixed"
      title={TITLE}
      caption={joinDetails(formatTime(trip.depart_at), trip.route_name)}
      actions={<BoardedCount trip={trip} onPress={onOpenPassengers} />}
      footer={!isWide && !isShort && controls}
    >
      <Row gap={0} align="stretch" style={styles.panes}>
        <Stack fill gap={0}>
          <CameraPanel onScan={checkTicket} />
          {isWide && <Stack style={styles.wideControls}>{controls}</Stack>}
        </Stack>
        {isShort && (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.sidePane}
            contentContainerStyle={styles.sideControls}
          >
            {controls}
          </ScrollView>
        )}
        {isWide && (
          <Stack style={styles.passengerPane}>
            <PassengerList manifest={manifest} />
          </Stack>
        )}
      </Row>
    </Screen>
  );
}

const BoardedCount = memo(function BoardedCount({ trip, onPress }) {
  const { validated_count: boardedCount, booked_count: bookedCount } = trip;
  return (
    <PressableScale
      aria-label={`Passenger list, ${boardedCount} of ${bookedCount} boarded`}
      onPress={onPress}
      style={styles.count}
    >
      <Pill tone="success" icon="people" label={`${boardedCount} / ${bookedCount}`} />
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  panes: { flex: 1 },
  wideControls: { padding: spacing.lg },
  sidePane: { flexGrow: 0, width: '55%' },
  sideControls: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  passengerPane: { width: '46%', maxWidth: 480, borderLeftWidth: 1, borderColor: colors.divider },
  count: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
