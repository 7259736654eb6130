import { screen, userEvent } from '@testing-library/react-native';

import { buildAccount, buildMessage, buildPage } from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import ConversationsScreen from './ConversationsScreen';

const captain = buildAccount();
const conversationId = `support_${captain.id}`;
const conversation = {
  id: conversationId,
  kind: 'support',
  company_name: 'Eastern Star Travels',
  account: captain,
  trip: null,
  last_message: buildMessage(conversationId, { text: null, photo_url: '/uploads/1' }),
  unread_count: 2,
};
const routes = { 'GET /conversations': buildPage([conversation], { unread_count: 2 }) };

test('a captain opens the support conversation, which shows its unread count', async () => {
  const { getCurrentRoute } = await renderScreen(ConversationsScreen, { routes });

  await userEvent.press(
    await screen.findByRole('button', { name: /^Waybill support.*Photo, 2 unread/ }),
  );

  expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: { conversationId } });
});

test("an agent's support inbox names who is asking", async () => {
  const account = buildAccount({ role: 'agent' });
  const { fakeApi } = await renderScreen(ConversationsScreen, { account, routes });

  expect(await screen.findByText('Captain · Eastern Star Travels')).toBeVisible();
  expect(fakeApi.getRequests('GET /conversations')[0].query.kind).toBe('support');
});
