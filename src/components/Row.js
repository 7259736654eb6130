import { View } from 'react-native';

import { spacing } from '../styles/tokens';

/** Lays children out side by side. `gap` is a key of `spacing` or a number. */
export function Row({ gap = 'md', align = 'center', justify, wrap, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    gap: spacing[gap] ?? gap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...viewProps} />;
}
