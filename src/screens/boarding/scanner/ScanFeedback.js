import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { useScanSyncState } from '../../../hooks/useScanSyncState';
import { colors, radii, spacing } from '../../../styles/tokens';
import { describeScanWindow } from '../scanWindow';
import { SyncLabel } from '../SyncLabel';

// The card shares a fixed area with the camera, and its type is large to begin with.
const MAX_FONT_SCALE = 1.2;
const MAX_LARGE_NAME_LENGTH = 24;

/** The verdict of the last `scan`. Before one, it says what to do or why scanning is closed. */
export function ScanFeedback({ trip, scan }) {
  const now = useNow();

  if (scan?.isChecking) return <Prompt icon="hourglass-outline" text="Checking…" />;
  if (scan) return <VerdictCard key={scan.verdict.scanId} verdict={scan.verdict} />;
  const windowReason = describeScanWindow(trip, now);
  if (windowReason) return <Prompt icon="time-outline" color="accent" text={windowReason} />;
  return <Prompt icon="ticket-outline" text="Ready for the first ticket" />;
}

function Prompt({ icon, text, color = 'textSecondary' }) {
  return (
    <Stack gap="sm" align="center" style={[styles.card, styles.prompt]}>
      <Icon name={icon} size={30} color={color} />
      <CardText variant="bodySmall" color={color} align="center">
        {text}
      </CardText>
    </Stack>
  );
}

const VerdictCard = memo(function VerdictCard({ verdict }) {
  const Content = verdict.isValid ? ValidContent : RejectedContent;
  return (
    <Animated.View
      testID="scan-result"
      entering={FadeIn.duration(120)}
      style={[styles.card, verdict.isValid ? styles.valid : styles.rejected]}
    >
      <Content {...verdict} />
    </Animated.View>
  );
});

function ValidContent({ title, headline, detail, seat, scanId }) {
  const syncState = useScanSyncState(scanId);
  return (
    <Row>
      <Stack fill gap="xs">
        <Row wrap gap={6}>
          <Icon name="checkmark-circle" size={28} color="onSuccess" />
          <CardText variant="heading" color="onSuccess">
            {title}
          </CardText>
        </Row>
        <CardText
          variant={headline.length > MAX_LARGE_NAME_LENGTH ? 'body' : 'title'}
          color="onSuccess"
          numberOfLines={3}
        >
          {headline}
        </CardText>
        <CardText variant="bodySmall" color="onSuccess">
          {detail}
        </CardText>
        <SyncLabel syncState={syncState} color="onSuccess" />
      </Stack>
      <Stack gap={0} align="center">
        <CardText variant="label" color="onSuccess">
          Seat
        </CardText>
        <AppText variant="display" color="onSuccess">
          {seat}
        </AppText>
      </Stack>
    </Row>
  );
}

function RejectedContent({ title, headline, detail }) {
  return (
    <Stack gap="xs">
      <Row gap="sm" style={styles.rejectedTitle}>
        <Icon name="close-circle" size={34} color="onDangerFill" />
        <CardText variant="title" color="onDangerFill">
          {title}
        </CardText>
      </Row>
      {headline && (
        <CardText variant="heading" color="onDangerFill">
          {headline}
        </CardText>
      )}
      {detail && (
        <CardText variant="bodySmall" color="onDangerFill" numberOfLines={3}>
          {detail}
        </CardText>
      )}
    </Stack>
  );
}

function CardText(textProps) {
  return (
    <AppText
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.text}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // One height for most states keeps the camera from resizing between passengers.
  card: {
    minHeight: 132,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.resultCard,
  },
  prompt: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  valid: { backgroundColor: colors.success },
  rejected: { backgroundColor: colors.dangerFill },
  rejectedTitle: { marginBottom: spacing.xs },
  text: { flexShrink: 1 },
});
