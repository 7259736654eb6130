import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect } from 'react';

import { useInbox } from '../../hooks/useInbox';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { useServices } from '../../hooks/useServices';
import { describeNotification } from '../../utils/notificationText';
import { getNotificationTarget } from './notificationTarget';

/**
 * Calls `showBanner(banner)` for a push in the foreground and shows a system notification
 * in the background. Returns the function that opens one, which a system notification also calls.
 */
export function usePushDelivery(showBanner) {
  const navigation = use(NavigationContainerRefContext);
  const { appState, systemNotifications } = useServices();
  const { markRead } = useInbox();

  const openNotification = useCallback(
    ({ id, target }) => {
      markRead([id]);
      const action = target
        ? CommonActions.navigate(...target)
        : CommonActions.navigate('Home', { screen: 'Inbox' }, { pop: true });
      // Without a target the focused navigator takes it, which on a phone is a tab's hidden pane.
      navigation.dispatch({ ...action, target: navigation.getRootState().key });
    },
    [markRead, navigation],
  );

  useEffect(() => {
    systemNotifications.requestPermission();
    // The next account on this device must not find this one's notifications in the tray.
    return () => {
      systemNotifications.dismissAll();
    };
  }, [systemNotifications]);

  useEffect(
    () => systemNotifications.onOpen(openNotification),
    [systemNotifications, openNotification],
  );

  usePushNotifications((notification) => {
    const description = describeNotification(notification);
    const link = { id: notification.id, target: getNotificationTarget(notification) };
    const routeName = notification.trip?.route_name;
    if (appState.isActive()) {
      showBanner({ ...description, routeName, link });
    } else {
      const body = [routeName, description.body].filter(Boolean).join('\n');
      systemNotifications.show({ title: description.title, body, data: link });
    }
  });

  return openNotification;
}
