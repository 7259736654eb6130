import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/tokens';

/** Decorative: the same figures always stand beside it as text. */
export function ProgressBar({ value, total }) {
  const percentage = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.control, overflow: 'hidden' },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.success },
});
