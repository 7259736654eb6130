import { io } from 'socket.io-client';

import { api } from '../../../src/store/api';
import { sendText } from '../../../src/store/messages/messageActions';
import { fetchOlderMessages, selectMessages } from '../../../src/store/messages/messageHistory';
import { selectHistory } from '../../../src/store/messages/messagesSlice';
import { waitUntil } from '../../support/jest/offline/headlessDevice';
import { setUpOfflineSuite } from '../../support/jest/offline/suite';

const { prepareTrip } = setUpOfflineSuite();

const createTexts = (count) => Array.from({ length: count }, (_, index) => `Message ${index}`);

async function prepareChat(services) {
  const { operator, trip, device } = await prepareTrip({ bookingCount: 0, services });
  const conversationId = `trip_${trip.id}`;
  const path = `/conversations/${conversationId}/messages`;
  return {
    device,
    conversationId,
    openChat: () => device.dispatch(api.endpoints.syncMessages.initiate(conversationId)),
    getTexts: () => device.select(selectMessages, conversationId).map(({ text }) => text),
    readTexts: async () => (await operator.request('GET', path)).items.map(({ text }) => text),
    async sendAsOperator(texts) {
      for (const text of texts) {
        await operator.request('POST', path, { id: crypto.randomUUID(), text });
      }
    },
  };
}

test('messages sent during a reconnect appear once, in order', async () => {
  let socket;
  const openSocket = (url, options) => (socket = io(url, { ...options, reconnectionDelay: 20 }));
  const { openChat, getTexts, sendAsOperator } = await prepareChat({ openSocket });
  await openChat();
  await waitUntil(() => socket.connected);

  socket.io.engine.close();
  await sendAsOperator(['One', 'Two', 'Three']);
  await waitUntil(() => getTexts().length >= 3 && socket.connected);
  await sendAsOperator(['Four']);
  await waitUntil(() => getTexts().includes('Four'));

  expect(getTexts()).toEqual(['One', 'Two', 'Three', 'Four']);
});

test('a catch-up of several pages skips nothing', async () => {
  const { device, openChat, getTexts, sendAsOperator } = await prepareChat();
  await openChat();
  await sendAsOperator(createTexts(55));

  await device.sync();

  expect(getTexts()).toEqual(createTexts(55));
});

test('older messages load page by page', async () => {
  const { device, conversationId, openChat, getTexts, sendAsOperator } = await prepareChat();
  await sendAsOperator(createTexts(55));
  await openChat();
  expect(getTexts()).toHaveLength(50);

  await device.dispatch(fetchOlderMessages(conversationId));

  expect(getTexts()).toEqual(createTexts(55));
  expect(device.select(selectHistory, conversationId).olderCursor).toBeNull();
});

test('messages survive lost responses and a restart, and arrive once, in order', async () => {
  const { device, conversationId, openChat, getTexts, readTexts } = await prepareChat();
  device.network.setMode('losing_responses');
  for (const text of ['One', 'Two']) await device.dispatch(sendText(conversationId, text));
  await device.restart();
  await openChat();
  expect(getTexts()).toEqual(['One', 'Two']);

  await device.sync();

  expect(getTexts()).toEqual(['One', 'Two']);
  expect(await readTexts()).toEqual(['Two', 'One']);
});
