import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { colors, radii, spacing } from '../../../styles/tokens';
import { joinDetails, joinSpokenParts } from '../../../utils/text';
import { describeOffset } from './stopRules';

export function StopRow({ stop, index, isLast, error, onEdit, onMove }) {
  const hasLargeText = useHasLargeText();
  const caption = joinDetails(
    describeOffset(stop.offset_min),
    stop.lat !== null && `${stop.lat.toFixed(3)},\u00a0${stop.lon.toFixed(3)}`,
  );

  return (
    <Row
      wrap={hasLargeText}
      gap={0}
      justify="flex-end"
      style={[styles.row, error && styles.invalid]}
    >
      <PressableScale
        aria-label={joinSpokenParts(`Stop ${index + 1}`, stop.name, caption, error)}
        pressedScale={0.98}
        onPress={() => onEdit(index)}
        style={[styles.summary, hasLargeText ? styles.summaryAbove : styles.summaryBeside]}
      >
        <IconTile text={index + 1} tone={error ? 'danger' : 'accent'} size={40} />
        <Stack fill gap={2}>
          <AppText>{stop.name || 'Unnamed stop'}</AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
          <FieldError message={error} />
        </Stack>
      </PressableScale>
      <IconButton
        icon="chevron-up"
        label={`Move ${stop.name} up`}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move ${stop.name} down`}
        disabled={isLast}
        onPress={() => onMove(index, index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  summaryBeside: { flex: 1 },
  summaryAbove: { width: '100%', paddingRight: spacing.md, paddingBottom: 0 },
});
