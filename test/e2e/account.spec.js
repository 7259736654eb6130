import { expect, test } from '../support/e2e';
import { fillFields, getButton, openTab, pressButton } from '../support/e2e/steps';
import { createCode, PASSWORD } from '../support/seed';

const NEW_PASSWORD = 'a brand new phrase';

const getEmptyTripList = (page) => page.getByText('No trips assigned yet');

async function expectSignInRefused(device, { email, password }) {
  await expect(getButton(device, 'Sign in')).toBeVisible();
  await fillFields(device, { Email: email, Password: password });
  await pressButton(device, 'Sign in');
  await expect(device.page.getByText('Email or password incorrect')).toBeVisible();
}

test('a new captain waits for approval, also across a restart', async ({
  company,
  openApp,
  seed,
}) => {
  const email = `imran.${createCode().toLowerCase()}@example.com`;
  const device = await openApp(null);
  const { page, start } = device;
  await pressButton(device, 'Create account');
  await expect(page.getByRole('heading', { name: 'Register' })).toBeVisible();
  await fillFields(device, {
    Name: 'Imran Sheikh',
    Email: email,
    Password: PASSWORD,
    'Company code': ` ${company.code.toLowerCase()} `,
  });
  await pressButton(device, 'Create account');
  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();
  await start();

  const agent = await seed.getAgent();
  const { items } = await agent.request('GET', `/accounts?search=${encodeURIComponent(email)}`);
  await agent.request('PATCH', `/accounts/${items[0].id}`, { status: 'approved' });
  await pressButton(device, 'Refresh');

  await expect(getEmptyTripList(page)).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ company, openApp, server }) => {
  const { email } = company.captain;
  const device = await openApp(null);
  const { page } = device;
  await fillFields(device, { Email: email });
  await pressButton(device, 'Forgot password?');
  await pressButton(device, 'Send code');
  const readCode = async () =>
    (await server.readMail(email)).map(({ body }) => body.match(/\b\d{6}\b/)?.[0]).find(Boolean);
  await expect.poll(readCode).toBeDefined();

  await fillFields(device, { Code: await readCode(), 'New password': NEW_PASSWORD });
  await pressButton(device, 'Set new password');

  await expect(getEmptyTripList(page)).toBeVisible();
  await openTab(device, 'Profile');
  await pressButton(device, 'Sign out');
  await expectSignInRefused(device, company.captain);
});

test('a changed password ends the sessions of other devices', async ({ company, openApp }) => {
  const otherDevice = await openApp(company.captain);
  const device = await openApp(company.captain);
  const { page } = device;
  await openTab(device, 'Profile');
  await pressButton(device, 'Change password');

  await fillFields(device, { 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  await pressButton(device, 'Save password');

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(otherDevice.page.getByText('Your session has ended')).toBeVisible();
  await otherDevice.signIn({ ...company.captain, password: NEW_PASSWORD });
  await expect(getEmptyTripList(otherDevice.page)).toBeVisible();
  await expect(getButton(device, 'Sign out')).toBeVisible();
});

test('a deleted account cannot sign in, and its trip remains', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  await company.setTripStatus(trip, 'arrived');
  const device = await openApp(company.captain);
  const { page } = device;
  await openTab(device, 'Profile');
  await pressButton(device, 'Delete account');

  await fillFields(device, { Password: PASSWORD });
  await pressButton(device, 'Delete my account');
  await pressButton(device, 'Delete for good');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await expectSignInRefused(device, company.captain);
  const keptTrip = await company.operator.request('GET', `/trips/${trip.id}`);
  expect(keptTrip.status).toBe('arrived');
  expect(keptTrip.captain_name).not.toBe(company.captain.name);
});
