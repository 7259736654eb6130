import { createContext, memo, use } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Pill } from '../../../components/Pill';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { useScreenWidth } from '../../../hooks/useScreenWidth';
import { colors, sizes, spacing } from '../../../styles/tokens';
import { PassengerList } from '../passengers/PassengerList';
import { CameraPanel } from './CameraPanel';
import { ManualEntry } from './ManualEntry';
import { ScanFeedback } from './ScanFeedback';

// Below this height, as on a phone held sideways, the controls would leave no room for the camera.
const MIN_STACKED_HEIGHT = 500;

/** Holds `{manifest, scan}`. A scan renders the parts that read it, and not the layout. */
export const ScannerContext = createContext(null);

export const ScannerLayout = memo(function ScannerLayout({
  title,
  caption,
  onCheck,
  onOpenPassengers,
}) {
  const { width, height } = useWindowDimensions();
  const isShort = height < MIN_STACKED_HEIGHT && width > height;
  const isWide = useScreenWidth() >= sizes.tabletWidth && !isShort;

  const controls = (
    <Stack>
      <LatestScan />
      <ManualEntry onCheck={onCheck} />
    </Stack>
  );

  return (
    <Screen
      layout="fixed"
      title={title}
      caption={caption}
      actions={<BoardedCount onPress={onOpenPassengers} />}
      footer={!isWide && !isShort && controls}
    >
      <Row gap={0} align="stretch" style={styles.panes}>
        <Stack fill gap={0}>
          <CameraPanel onScan={onCheck} />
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
            <Passengers />
          </Stack>
        )}
      </Row>
    </Screen>
  );
});

function LatestScan() {
  const { manifest, scan } = use(ScannerContext);
  return <ScanFeedback trip={manifest.trip} scan={scan} />;
}

function Passengers() {
  return <PassengerList manifest={use(ScannerContext).manifest} />;
}

function BoardedCount({ onPress }) {
  const { validated_count: boardedCount, booked_count: bookedCount } =
    use(ScannerContext).manifest.trip;
  return (
    <PressableScale
      aria-label={`Passenger list, ${boardedCount} of ${bookedCount} boarded`}
      onPress={onPress}
      style={styles.count}
    >
      <Pill tone="success" icon="people" label={`${boardedCount} / ${bookedCount}`} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  wideControls: { padding: spacing.lg },
  sidePane: { flexGrow: 0, width: '55%' },
  sideControls: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  passengerPane: { width: '46%', maxWidth: 480, borderLeftWidth: 1, borderColor: colors.divider },
  count: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
