import { expect, test } from '../support/e2e';
import { fillFields, getButton, openProfile } from '../support/e2e/captainScreens';
import { createCode, PASSWORD } from '../support/seed';

const NEW_PASSWORD = 'a brand new phrase';

const getEmptyTripList = (page) => page.getByText('No trips assigned yet');

async function expectSignInRefused(page, { email, password }) {
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Email or password incorrect')).toBeVisible();
}

test('a new captain waits for approval, also across a restart', async ({
  company,
  openApp,
  seed,
}) => {
  const email = `imran.${createCode().toLowerCase()}@example.com`;
  const { page, start } = await openApp(null);
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Register' })).toBeVisible();
  await fillFields(page, {
    Name: 'Imran Sheikh',
    Email: email,
    Password: PASSWORD,
    'Company code': ` ${company.code.toLowerCase()} `,
  });
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();
  await start();

  const agent = await seed.getAgent();
  const { items } = await agent.request('GET', `/accounts?search=${encodeURIComponent(email)}`);
  await agent.request('PATCH', `/accounts/${items[0].id}`, { status: 'approved' });
  await getButton(page, 'Refresh').click();

  await expect(getEmptyTripList(page)).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ company, openApp, server }) => {
  const { email } = company.captain;
  const { page } = await openApp(null);
  await fillFields(page, { Email: email });
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  const readCode = async () =>
    (await server.readMail(email)).map(({ body }) => body.match(/\b\d{6}\b/)?.[0]).find(Boolean);
  await expect.poll(readCode).toBeDefined();

  await fillFields(page, { Code: await readCode(), 'New password': NEW_PASSWORD });
  await getButton(page, 'Set new password').click();

  await expect(getEmptyTripList(page)).toBeVisible();
  await openProfile(page);
  await getButton(page, 'Sign out').click();
  await expectSignInRefused(page, company.captain);
});

test('a changed password ends the sessions of other devices', async ({ company, openApp }) => {
  const otherDevice = await openApp(company.captain);
  const { page } = await openApp(company.captain);
  await openProfile(page);
  await getButton(page, 'Change password').click();

  await fillFields(page, { 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  await getButton(page, 'Save password').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(otherDevice.page.getByText('Your session has ended')).toBeVisible();
  await otherDevice.signIn({ ...company.captain, password: NEW_PASSWORD });
  await expect(getEmptyTripList(otherDevice.page)).toBeVisible();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('a deleted account cannot sign in, and its trip remains', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  await company.setTripStatus(trip, 'arrived');
  const { page } = await openApp(company.captain);
  await openProfile(page);
  await getButton(page, 'Delete account').click();

  await fillFields(page, { Password: PASSWORD });
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await expectSignInRefused(page, company.captain);
  const keptTrip = await company.operator.request('GET', `/trips/${trip.id}`);
  expect(keptTrip.status).toBe('arrived');
  expect(keptTrip.captain_name).not.toBe(company.captain.name);
});
