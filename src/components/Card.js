import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ title, onPress, isHighlighted, style, children, ...viewProps }) {
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...(onPress && { onPress, pressedScale: 0.98 })}
      {...viewProps}
    >
      <LinearGradient colors={gradients.card} style={StyleSheet.absoluteFill} />
      {title ? (
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent },
});
