import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSystemNotifications } from './systemNotifications';

jest.mock('expo-notifications', () =>
  require('../../../test/support/jest/nativeModules').createNotificationsMock(),
);

const isAndroid = Platform.OS === 'android';
const systemNotifications = createSystemNotifications();

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

test('asks for an undecided permission, on Android after creating the channel', async () => {
  let channelCountAtRequest;
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCountAtRequest = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  expect(await systemNotifications.requestPermission()).toBe(true);
  expect(channelCountAtRequest).toBe(isAndroid ? 1 : 0);
});

test('does not ask for a blocked permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  expect(await systemNotifications.requestPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('shows a notification at once, on Android in the channel', async () => {
  const content = { title: 'Trip cancelled', body: 'Road closed', data: { trip_id: '7' } };

  await systemNotifications.show(content);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { ...content, sound: true },
    trigger: isAndroid ? { channelId: 'trip-updates' } : null,
  });
});

test('reports a tap', () => {
  const listener = jest.fn();
  systemNotifications.onOpen(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(buildResponse({ trip_id: '7' }));

  expect(listener.mock.calls).toEqual([[{ trip_id: '7' }]]);
});

test('reports the tap that launched the app, and clears it', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ trip_id: '7' }));

  systemNotifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([[{ trip_id: '7' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
