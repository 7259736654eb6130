import QRCode from 'qrcode';

import { expect, test } from '../support/e2e';
import { fillField, getTripCard, openTab, openTrip, pressButton } from '../support/e2e/steps';

async function openTripChat(openApp, account, trip) {
  const device = await openApp(account);
  await openTrip(device, trip.route_name);
  await pressButton(device, 'Chat');
  return device;
}

async function sendMessage(device, text) {
  await fillField(device, 'Message', text);
  await pressButton(device, 'Send');
}

test("a captain's delay note notifies the operator and shows on the dashboard", async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip({ departsInMinutes: 5 });
  await company.setTripStatus(trip, 'in_progress');
  const operator = await openApp(company.operator);
  const captain = await openApp(company.captain);

  await openTrip(captain);
  await pressButton(captain, 'Add note');
  await fillField(captain, 'Note', '25 min at the toll plaza');
  await pressButton(captain, 'Post note');

  await expect(operator.page.getByTestId('push-banner')).toContainText('Delay note from');
  await expect(getTripCard(operator)).toContainText('25 min at the toll plaza');
});

test('the operator sees when the captain has read an instruction', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const captain = await openApp(company.captain);
  const operator = await openApp(company.operator);

  await openTrip(operator);
  await pressButton(operator, 'Send instruction');
  await fillField(operator, 'Instruction', 'Use bay 6 tonight.');
  await pressButton(operator, 'Send instruction');
  await expect(operator.page.getByText(/^Not seen yet ·/)).toBeVisible();

  await openTab(captain, 'Inbox');
  await captain.page.getByRole('button', { name: /Use bay 6 tonight.*Unread/ }).click();

  await expect(operator.page.getByText(/^Seen at \d\d:\d\d/)).toBeVisible();
  await expect(captain.page.getByRole('heading', { name: trip.route_name })).toBeVisible();
});

test('messages sent while the captain is offline arrive once and in order', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip();
  const captain = await openTripChat(openApp, company.captain, trip);
  const operator = await openTripChat(openApp, company.operator, trip);
  await sendMessage(captain, 'Update 0');
  await expect(operator.page.getByText('Update 0')).toBeVisible();

  await captain.goOffline();
  for (const text of ['Update 1', 'Update 2', 'Update 3']) await sendMessage(operator, text);
  await expect(operator.page.getByText('Sending')).toHaveCount(0);
  await captain.goOnline();

  await expect(captain.page.getByText(/^Update \d/)).toHaveText([
    'Update 3',
    'Update 2',
    'Update 1',
    'Update 0',
  ]);
});

test('the newest message stays fully visible when the screen shrinks for a keyboard', async ({
  company,
  openApp,
}) => {
  const captain = await openTripChat(openApp, company.captain, await company.createTrip());
  await sendMessage(captain, 'A long first message. '.repeat(20));
  await sendMessage(captain, 'The newest message');

  await captain.page.setViewportSize({ width: 360, height: 320 });

  await expect(captain.page.getByText('The newest message')).toBeInViewport({ ratio: 1 });
});

test("a captain's photo reaches the operator", async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const captain = await openTripChat(openApp, company.captain, trip);
  const operator = await openTripChat(openApp, company.operator, trip);
  const buffer = await QRCode.toBuffer('photo', { width: 300 });

  await pressButton(captain, 'Add a photo');
  await captain.pickFile(() => pressButton(captain, 'Choose from library'), {
    name: 'road.png',
    mimeType: 'image/png',
    buffer,
  });

  const photo = operator.page.getByRole('button', { name: /^Open photo/ }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 300);
});

test.describe('support', () => {
  test.use({ hasEmptyDatabase: true });

  test("an agent answers a captain's request", async ({ company, seed, openApp }) => {
    const captain = await openApp(company.captain);
    const agent = await openApp(await seed.getAgent());
    await openTab(captain, 'Chat');
    await captain.page.getByRole('button', { name: /^Waybill support/ }).click();
    await sendMessage(captain, 'My camera is broken');

    await agent.page.getByRole('tab', { name: 'Chat, 1 unread' }).click();
    await agent.page.getByRole('button', { name: /My camera is broken/ }).click();
    await sendMessage(agent, 'Type the booking ID instead');

    await expect(
      captain.page.getByText('Type the booking ID instead', { exact: true }),
    ).toBeVisible();
  });
});
