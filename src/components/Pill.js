import { StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function Pill({ label, tone = 'neutral', icon, style, ...viewProps }) {
  const { color, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="tag" maxFontSizeMultiplier={1.5} style={{ color }}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.tile },
});
