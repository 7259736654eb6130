import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createErrorResponse, failConnection } from '../../../test/support/jest/fakeApi';
import {
  buildMessage,
  buildPage,
  buildTrip,
  getTimeFromNow,
} from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import ChatScreen from './ChatScreen';

const trip = buildTrip();
const conversationId = `trip_${trip.id}`;
const SEND_ROUTE = 'POST /conversations/:id/messages';

function renderChat({ messages = [], routes, services } = {}) {
  return renderScreen(ChatScreen, {
    params: { conversationId },
    services,
    routes: {
      'GET /conversations/:id': { id: conversationId, kind: 'trip', trip },
      'GET /conversations/:id/messages': ({ query }) => buildPage(query.after ? [] : messages),
      'POST /conversations/:id/read': {},
      ...routes,
    },
  });
}

async function sendMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('messages of different days are separated', async () => {
  await renderChat({
    messages: [
      buildMessage(conversationId, { sequence: 2, at: getTimeFromNow(0) }),
      buildMessage(conversationId, { sequence: 1, at: getTimeFromNow(-24 * 60) }),
    ],
  });

  expect(await screen.findByText('Today')).toBeVisible();
  expect(screen.getByText('Yesterday')).toBeVisible();
});

test('the newest visible message is reported as read', async () => {
  const { fakeApi } = await renderChat({ messages: [buildMessage(conversationId)] });

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /conversations/:id/read')[0].body).toEqual({ sequence: 1 }),
  );
});

test('a message written without a connection shows as sending', async () => {
  await renderChat({ routes: { [SEND_ROUTE]: failConnection } });

  await sendMessage('Moving again');

  expect(await screen.findByText('Sending')).toBeVisible();
  expect(screen.getByText('Moving again')).toBeVisible();
});

test('a refused message stays, with Retry', async () => {
  await renderChat({ routes: { [SEND_ROUTE]: () => createErrorResponse(422, 'invalid_input') } });

  await sendMessage('Moving again');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByText('Moving again')).toBeVisible();
});

test('the draft returns when the device cannot store it', async () => {
  const { services } = await renderChat();
  services.storage.setItem.mockRejectedValue(new Error('Disk full'));
  services.storage.multiSet.mockRejectedValue(new Error('Disk full'));

  await sendMessage('Moving again');

  expect(await screen.findByText(/could not be saved on the device/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Moving again');
});

test('a message past 2,000 characters is kept and cannot be sent', async () => {
  await renderChat();

  fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByText(/at most 2,000 characters/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a denied camera leads to Settings', async () => {
  const pick = jest.fn().mockRejectedValue({ code: 'permission_denied' });
  const { services } = await renderChat({ services: { photos: { pick } } });

  await userEvent.press(await screen.findByRole('button', { name: 'Add a photo' }));
  await userEvent.press(await screen.findByText('Take a photo'));
  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('a photo opens in the viewer', async () => {
  await renderChat({ messages: [buildMessage(conversationId, { photo_url: '/uploads/1' })] });

  await userEvent.press(await screen.findByRole('button', { name: /^Open photo/ }));

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('sending a message scrolls from earlier messages to the newest', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderChat({
    messages: [buildMessage(conversationId, { sequence: 1 })],
    routes: { [SEND_ROUTE]: failConnection },
  });
  scrollToOffset.mockClear();

  await sendMessage('Running late');

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 }));
});
