import { act, screen, userEvent } from '@testing-library/react-native';

import { buildNotification, buildPage, buildTrip } from '../../../test/support/jest/records';
import { renderComponent } from '../../../test/support/jest/render';
import { PushBanner } from './PushBanner';

const trip = buildTrip();
const TRIP_ROUTE = { name: 'TripDetail', params: { tripId: trip.id } };

async function receivePush({ isActive }) {
  const app = await renderComponent(<PushBanner />, {
    routes: {
      'GET /notifications': buildPage([], { unread_count: 0 }),
      'POST /notifications/read': { unread_count: 0 },
    },
  });
  await act(async () => app.services.appState.setActive(isActive));
  await act(async () => app.socket.receive('notification:new', buildNotification(trip)));
  return app;
}

test('in the foreground a banner opens the trip', async () => {
  const { services, getCurrentRoute } = await receivePush({ isActive: true });

  await userEvent.press(screen.getByText('Use bay 4 tonight.'));

  expect(getCurrentRoute()).toMatchObject(TRIP_ROUTE);
  expect(services.systemNotifications.show).not.toHaveBeenCalled();
});

test('in the background a system notification opens the trip', async () => {
  const { services, getCurrentRoute } = await receivePush({ isActive: false });
  const [{ title, data }] = services.systemNotifications.show.mock.calls[0];

  await act(async () => services.systemNotifications.open(data));

  expect(title).toBe('Instruction from operations');
  expect(getCurrentRoute()).toMatchObject(TRIP_ROUTE);
});

test('system notifications are dismissed when the signed-in screens unmount', async () => {
  const { services } = await receivePush({ isActive: false });

  screen.unmount();

  expect(services.systemNotifications.dismissAll).toHaveBeenCalled();
});
