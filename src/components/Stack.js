import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';

/** Lays children out top to bottom. `gap` is a key of `spacing` or a number. */
export function Stack({ gap = 'md', align, fill, style, ...viewProps }) {
  const layout = { gap: spacing[gap] ?? gap, alignItems: align };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
});
