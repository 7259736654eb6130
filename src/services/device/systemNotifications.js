import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'trip-updates';

async function requestPermission() {
  if (Platform.OS === 'android') {
    // Android 13 shows its permission dialog only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Trip updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

function show({ title, body, data }) {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, data, sound: true },
    // Both triggers deliver at once; only this form selects an Android channel.
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

/** Calls `listener(data)` for each tapped notification. Returns an unsubscriber. */
function onOpen(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  // A tap that launched the app came before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Local notifications only: the app registers with no push vendor. */
export function createSystemNotifications() {
  // Without a handler, one that is delivered just as the app returns to view is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    requestPermission,
    show,
    onOpen,
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
