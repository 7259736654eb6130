import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../styles/tokens';
import { AppText } from './AppText';

const MAX_COUNT = 99;

/** Hidden from screen readers: the control that holds it puts the count in its own label. */
export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tag" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  count: { letterSpacing: 0 },
});
