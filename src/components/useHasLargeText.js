import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Whether the system's text is so large that content side by side should be stacked. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
