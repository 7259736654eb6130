import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/**
 * A `useSelector` that keeps its value while the screen is covered, and catches up when it returns.
 * A scan then renders the scanner alone, and not the screens beneath it.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(selector, (previous, next) => !isFocused || previous === next);
}
