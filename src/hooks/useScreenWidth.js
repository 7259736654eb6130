import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScreenContext } from '../utils/uiContexts';

/** Returns the width available to the screen: its pane on a tablet, otherwise the window. */
export function useScreenWidth() {
  const windowWidth = useWindowDimensions().width;
  return use(ScreenContext).width ?? windowWidth;
}
