import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, failConnection } from '../../../test/support/jest/fakeApi';
import { buildNotification, buildPage, buildTrip } from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import InboxScreen from './InboxScreen';

const trip = buildTrip();

function renderInbox(notifications) {
  const unreadCount = notifications.filter(({ read }) => !read).length;
  return renderScreen(InboxScreen, {
    routes: {
      'GET /notifications': buildPage(notifications, { unread_count: unreadCount }),
      'POST /notifications/read': { unread_count: 0 },
    },
  });
}

test('an empty inbox says what will appear', async () => {
  await renderInbox([]);
  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

test('a failed load offers Retry', async () => {
  await renderScreen(InboxScreen, {
    routes: { 'GET /notifications': () => createErrorResponse(500, 'internal_error') },
  });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

test('tapping a notification opens its trip and marks it read', async () => {
  const notification = buildNotification(trip);
  const { fakeApi, getCurrentRoute } = await renderInbox([notification]);

  await userEvent.press(await screen.findByRole('button', { name: /Use bay 4.*Unread/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'TripDetail', params: { tripId: trip.id } });
  await waitFor(() =>
    expect(fakeApi.getRequests('POST /notifications/read')[0].body).toEqual({
      ids: [notification.id],
    }),
  );
});

test('a trip that was taken away is not opened', async () => {
  const data = { change: 'unassigned', depart_at: trip.depart_at };
  const { getCurrentRoute } = await renderInbox([
    buildNotification(trip, { kind: 'assignment', data }),
  ]);

  await userEvent.press(await screen.findByRole('button', { name: /Trip no longer yours/ }));

  expect(getCurrentRoute().name).not.toBe('TripDetail');
});

test('Mark all read covers the whole inbox, not only the loaded page', async () => {
  const { fakeApi } = await renderInbox([buildNotification(trip)]);

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /notifications/read')[0].body).toEqual({ all: true }),
  );
});

test('Mark all read says when it fails', async () => {
  const { fakeApi } = await renderInbox([buildNotification(trip)]);
  fakeApi.setRoute('POST /notifications/read', failConnection);

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByText(/^Not marked as read/)).toBeOnTheScreen();
});
