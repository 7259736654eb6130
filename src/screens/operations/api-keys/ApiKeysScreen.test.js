import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import { buildAccount, buildPage, getTimeFromNow } from '../../../../test/support/jest/records';
import { renderScreen } from '../../../../test/support/jest/render';
import { fillFields, pressButton } from '../../../../test/support/jest/steps';
import ApiKeysScreen from './ApiKeysScreen';

const SECRET = 'wbk_0123456789abcdef';
const API_KEY = {
  id: 'key-1',
  name: 'SeatFinder',
  key_prefix: 'wbk_012345',
  created_at: getTimeFromNow(-60),
  created_by_name: 'Priya Sen',
  last_used_at: null,
  revoked_at: null,
};

function renderKeys(apiKeys, routes) {
  return renderScreen(ApiKeysScreen, {
    account: buildAccount({ role: 'operator' }),
    routes: {
      'GET /api-keys': buildPage(apiKeys),
      'POST /api-keys': { id: API_KEY.id, name: API_KEY.name, key: SECRET },
      ...routes,
    },
  });
}

async function createKey() {
  await pressButton('New key');
  fillFields({ Name: 'SeatFinder' });
  await pressButton('Create key');
  await screen.findByText(SECRET);
}

test('explains keys when there are none', async () => {
  await renderKeys([]);

  expect(await screen.findByText('No API keys yet')).toBeOnTheScreen();
});

test('requires a name', async () => {
  await renderKeys([]);

  await pressButton('New key');
  await pressButton('Create key');

  expect(await screen.findByText('Enter a name for the key')).toBeOnTheScreen();
});

test('shows a new key once, to be copied', async () => {
  const { services } = await renderKeys([]);
  await createKey();

  await pressButton('Copy key');
  await pressButton('Done');

  expect(services.sharing.copyText).toHaveBeenCalledWith(SECRET);
  expect(screen.queryByText(SECRET)).toBeNull();
});

test('asks before closing on a key that was not copied', async () => {
  await renderKeys([]);
  await createKey();

  await pressButton('Close');

  expect(await screen.findByText('Close without copying?')).toBeOnTheScreen();
});

test('revokes a key after confirmation and shows it as revoked', async () => {
  const { fakeApi } = await renderKeys([API_KEY], { 'DELETE /api-keys/key-1': () => {} });
  await pressButton('Revoke SeatFinder');
  fakeApi.setRoute('GET /api-keys', buildPage([{ ...API_KEY, revoked_at: getTimeFromNow(0) }]));

  await pressButton('Revoke key');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('says that the key is still active when revoking fails', async () => {
  await renderKeys([API_KEY], {
    'DELETE /api-keys/key-1': createErrorResponse(500, 'internal_error'),
  });

  await pressButton('Revoke SeatFinder');
  await pressButton('Revoke key');

  expect(await screen.findByText(/The key is still active/)).toBeOnTheScreen();
});
