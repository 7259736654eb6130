import { screen, userEvent } from '@testing-library/react-native';

import {
  buildAccount,
  buildManifest,
  buildPage,
  buildTrip,
} from '../../../test/support/jest/records';
import { renderApp, renderScreen } from '../../../test/support/jest/render';
import { findButton, goOffline, pressButton } from '../../../test/support/jest/steps';
import { MANIFEST_ROUTE } from '../../../test/support/jest/tripScreens';
import ProfileScreen from './ProfileScreen';

const openProfile = async () =>
  userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));

test('shows the name, role and company', async () => {
  await renderScreen(ProfileScreen);

  for (const text of ['Arjun Das', 'Captain', 'Eastern Star Travels']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['captain', ['Contact support']],
  ['operator', ['Contact support', 'API keys']],
  ['agent', []],
])('offers a %s the links of that role', async (role, expectedLinks) => {
  await renderScreen(ProfileScreen, { account: buildAccount({ role }) });

  const links = ['Contact support', 'API keys'].filter((title) => screen.queryByText(title));
  expect(links).toEqual(expectedLinks);
});

test('opens the support conversation', async () => {
  const account = buildAccount();
  const { getCurrentRoute } = await renderScreen(ProfileScreen, { account });

  await pressButton(/Contact support/);

  expect(getCurrentRoute().params).toEqual({ conversationId: `support_${account.id}` });
});

test('signs out at once when everything is uploaded', async () => {
  await renderApp({ routes: { 'GET /trips': buildPage(), 'POST /auth/logout': () => undefined } });
  await openProfile();

  await pressButton('Sign out');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('warns before signing out with an unsynced item', async () => {
  const trip = buildTrip();
  const rendered = await renderApp({
    routes: { 'GET /trips': buildPage([trip]), [MANIFEST_ROUTE]: buildManifest(trip) },
  });
  await pressButton(/^Kolkata – Siliguri/);
  await findButton('Departed');
  goOffline(rendered);
  await pressButton('Departed');
  await findButton('In progress');
  await pressButton('Back');
  await openProfile();

  await pressButton('Sign out');

  expect(await screen.findByText('1 item not uploaded yet')).toBeOnTheScreen();
});
