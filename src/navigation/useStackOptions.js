import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../styles/tokens';

export function useStackOptions() {
  const prefersReducedMotion = useReducedMotion();
  return {
    headerShown: false,
    animation: prefersReducedMotion ? 'none' : undefined,
    cardStyle: { flex: 1, backgroundColor: colors.background },
  };
}
