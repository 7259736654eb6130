import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../styles/tokens';

const MIN_LIST_WIDTH = 340;
const MAX_LIST_WIDTH = 420;
const LIST_WIDTH_SHARE = 0.4;

/** Returns whether the tabs show a rail with two panes, and the width of each pane. */
export function useTabLayout() {
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const safeWidth = windowWidth - insets.left - insets.right;
  if (windowWidth < sizes.tabletWidth) {
    return { isSplit: false, listWidth: safeWidth, detailWidth: safeWidth };
  }

  const contentWidth = safeWidth - sizes.railWidth;
  const proportionalWidth = Math.round(contentWidth * LIST_WIDTH_SHARE);
  const listWidth = Math.min(MAX_LIST_WIDTH, Math.max(MIN_LIST_WIDTH, proportionalWidth));
  return { isSplit: true, listWidth, detailWidth: contentWidth - listWidth };
}
