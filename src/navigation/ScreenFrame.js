import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { OfflineBanner } from '../screens/profile/OfflineBanner';
import { ScreenContext } from '../utils/uiContexts';

function SyncLinkBanner() {
  const navigation = useNavigation();
  const isOnSync = useRoute().name === 'Sync';
  return <OfflineBanner onPress={isOnSync ? undefined : () => navigation.navigate('Sync')} />;
}

const BANNER = <SyncLinkBanner />;

/** Tells the Screen inside it how it is placed. */
export function ScreenFrame({ onBack, hasBanner, isAboveTabBar, width, children }) {
  const placement = useMemo(
    () => ({ onBack, banner: hasBanner && BANNER, isAboveTabBar, width }),
    [onBack, hasBanner, isAboveTabBar, width],
  );
  return <ScreenContext value={placement}>{children}</ScreenContext>;
}

/** Returns the position of `route` in the stack that `navigation` belongs to. */
export function getStackIndex(navigation, route) {
  return navigation.getState().routes.findIndex(({ key }) => key === route.key);
}
