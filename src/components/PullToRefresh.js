import { RefreshControl } from 'react-native';

import { colors } from '../styles/tokens';

/** For a `refreshControl` prop. Android passes the scroll view in as `children`, with a `style`. */
export function PullToRefresh({ isRefreshing = false, onRefresh, ...controlProps }) {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => onRefresh()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
      {...controlProps}
    />
  );
}
