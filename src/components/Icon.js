import { Ionicons } from '@react-native-vector-icons/ionicons';

import { colors } from '../styles/tokens';

/** A decorative Ionicons glyph. `color` is a key of `colors` or a colour value. */
export function Icon({ name, size = 22, color = 'textPrimary', style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
