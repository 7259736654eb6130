import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '../styles/tokens';
import { joinSpokenParts } from '../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Row';

export const SEAT_SIZE = sizes.touchTarget + 4;

function getOutlinedVariant({ color, tint }) {
  return { color, style: { borderColor: color, backgroundColor: tint } };
}

function getFilledVariant(color, backgroundColor) {
  return { color, style: { borderColor: backgroundColor, backgroundColor } };
}

// Within one map each variant has its own icon, so that colour is never the only difference.
const VARIANTS = {
  available: { label: 'Free', ...getOutlinedVariant(tones.success) },
  selected: {
    label: 'Selected',
    icon: 'checkmark',
    ...getFilledVariant(colors.onAccent, colors.accent),
  },
  booked: {
    label: 'Booked',
    icon: 'person',
    ...getFilledVariant(colors.textSecondary, colors.control),
  },
  conflict: { label: 'Booked', icon: 'close', ...getOutlinedVariant(tones.danger) },
  boarded: { label: 'Boarded', icon: 'checkmark', ...getOutlinedVariant(tones.success) },
  unchecked: { label: 'Unchecked', icon: 'person', ...getOutlinedVariant(tones.accent) },
  no_show: { label: 'No-show', icon: 'close', ...getOutlinedVariant(tones.danger) },
  empty: { label: 'Free', ...getFilledVariant(colors.textSecondary, colors.control) },
};

export function Seat({ number, variant, passengerName, disabled, onPress }) {
  const { label, icon, color, style } = VARIANTS[variant];
  const Container = onPress ? PressableScale : View;
  const containerProps = onPress ? { onPress, disabled } : { accessible: true, role: 'img' };

  return (
    <Container
      aria-label={joinSpokenParts(`Seat ${number}`, label.toLowerCase(), passengerName)}
      style={[styles.seat, style]}
      {...containerProps}
    >
      <AppText isTabular maxFontSizeMultiplier={1.4} style={{ color }}>
        {number}
      </AppText>
      {icon && <Icon name={icon} size={12} color={color} />}
    </Container>
  );
}

export function SeatLegendItem({ variant }) {
  const { label, icon, color, style } = VARIANTS[variant];
  return (
    <Row gap={6}>
      <View style={[styles.seat, styles.swatch, style]}>
        {icon && <Icon name={icon} size={10} color={color} />}
      </View>
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  seat: {
    width: SEAT_SIZE,
    height: SEAT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  swatch: { width: 18, height: 18, borderRadius: 6 },
});
