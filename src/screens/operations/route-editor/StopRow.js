import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { colors, radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { describeOffset } from './stopRules';

export function StopRow({ stop, index, isLast, error, onEdit, onMove }) {
  const caption = joinDetails(
    describeOffset(stop.offset_min),
    stop.lat !== null && `${stop.lat.toFixed(3)},\u00a0${stop.lon.toFixed(3)}`,
  );

  return (
    <Row gap={0} style={[styles.row, error && styles.invalid]}>
      <PressableScale
        aria-label={[`Stop ${index + 1}`, stop.name, caption, error].filter(Boolean).join(', ')}
        pressedScale={0.98}
        onPress={() => onEdit(index)}
        style={styles.summary}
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
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
});
