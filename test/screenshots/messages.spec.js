import { expect, test } from '../support/e2e';
import {
  captureWhenVisible,
  fillField,
  openTab,
  openTrip,
  pressButton,
} from '../support/e2e/steps';
import { addMinutes } from '../support/sampleValues';

const ROAD_PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="lightsteelblue"/>
  <rect y="320" width="800" height="280" fill="darkolivegreen"/>
  <path d="M370 320h60l270 280H100z" fill="dimgray"/></svg>`;

async function openTripAction(device, trip, action) {
  await openTrip(device, trip.route_name);
  await pressButton(device, action);
}

function postMessage(account, trip, text) {
  const body = { id: crypto.randomUUID(), text };
  return account.request('POST', `/conversations/trip_${trip.id}/messages`, body);
}

function sendInstruction(company, trip, text) {
  const body = { id: crypto.randomUUID(), trip_id: trip.id, text };
  return company.operator.request('POST', '/instructions', body);
}

async function renderRoadPhoto(browser) {
  const page = await browser.newPage();
  await page.setContent(ROAD_PHOTO_SVG);
  const buffer = await page.locator('svg').screenshot();
  await page.close();
  return { name: 'road.png', mimeType: 'image/png', buffer };
}

for (const [tab, path, emptyText] of [
  ['Inbox', '/notifications', 'No notifications yet'],
  ['Chat', '/conversations', 'No trip chats yet'],
]) {
  const name = path.slice(1);

  test(`${name} while loading, then empty`, async ({ company, openApp }) => {
    let releaseRequests;
    const device = await openApp(company.captain, {
      beforeStart: async (startingDevice) => {
        releaseRequests = await startingDevice.holdRequests('GET', path);
      },
    });
    await openTab(device, tab);
    await device.capture(`${name}-loading`);
    await releaseRequests();
    await captureWhenVisible(device, emptyText, `${name}-empty`);
  });

  test(`${name} after a failure`, async ({ company, openApp }) => {
    const device = await openApp(company.captain, {
      beforeStart: (startingDevice) =>
        startingDevice.failRequests('GET', path, { status: 500, code: 'internal_error' }),
    });
    await openTab(device, tab);
    await captureWhenVisible(device, 'Could not load this', `${name}-error`);
  });
}

test('inbox and push banner', async ({ company, openApp }) => {
  const route = await company.createRoute({
    name: 'কলকাতা এসপ্ল্যানেড – Thiruvananthapuram Central Bus Station',
  });
  await company.setTripStatus(
    await company.createTrip({ route, departsInMinutes: 3000 }),
    'cancelled',
  );
  const trip = await company.createTrip();
  await company.captain.request('POST', '/notifications/read', { all: true });
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    depart_at: addMinutes(trip.depart_at, 30),
    arrive_at: addMinutes(trip.arrive_at, 30),
  });
  await sendInstruction(company, trip, 'Use bay 6 tonight. Bay 4 is closed for repairs.');
  const device = await openApp(company.captain);

  await openTab(device, 'Inbox');
  await captureWhenVisible(device, /Use bay 6/, 'notifications-full');
  await pressButton(device, /Use bay 6/);
  await captureWhenVisible(device, 'Got it', 'notifications-opened-trip');
  await sendInstruction(company, trip, 'Wait for the connecting train from Howrah.');
  await expect(device.page.getByTestId('push-banner')).toBeVisible();
  await device.capture('push-banner');
});

test('chat', async ({ company, openApp, browser }) => {
  const trip = await company.createTrip();
  const photo = await renderRoadPhoto(browser);
  const device = await openApp(company.captain);
  const composer = device.page.getByRole('textbox', { name: 'Message' });
  await openTripAction(device, trip, 'Chat');
  await captureWhenVisible(device, 'No messages yet', 'chat-empty');

  await postMessage(
    company.operator,
    trip,
    'Traffic is building before the toll plaza. How does it look?',
  );
  await postMessage(company.captain, trip, 'Standing still. A lorry has blocked two lanes.');
  await pressButton(device, 'Add a photo');
  await captureWhenVisible(device, 'Take a photo', 'chat-photo-source');
  await device.pickFile(() => pressButton(device, 'Choose from library'), photo);
  await expect(device.page.getByRole('button', { name: /^Open photo/ })).toBeVisible();
  await expect(device.page.getByText('Sending')).toHaveCount(0);
  await postMessage(company.operator, trip, 'ধন্যবাদ। We will tell the passengers at Kolaghat.');
  await captureWhenVisible(device, /Kolaghat/, 'chat-full');

  await pressButton(device, /^Open photo/);
  await device.capture('chat-photo-viewer');
  await pressButton(device, 'Close');

  const restore = await device.failRequests('POST', /messages$/, {
    status: 422,
    code: 'invalid_input',
  });
  await composer.fill('Police are on the way.');
  await pressButton(device, 'Send');
  await expect(device.page.getByText('Not sent', { exact: true })).toBeVisible();
  await restore();
  await device.goOffline();
  await composer.fill('Moving again now.');
  await pressButton(device, 'Send');
  await captureWhenVisible(device, 'Sending', 'chat-offline');
});

test('conversation list', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  await postMessage(company.captain, trip, 'Standing still. A lorry has blocked two lanes.');
  const device = await openApp(company.operator);

  await openTab(device, 'Chat');
  await captureWhenVisible(device, /Standing still/, 'conversations-full');
});

test('add note', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const device = await openApp(company.captain);
  await openTripAction(device, trip, 'Add note');

  await pressButton(device, 'Post note');
  await captureWhenVisible(device, 'Write the note first', 'add-note-error');
  await fillField(device, 'Note', '25 min at the toll plaza.');
  await captureWhenVisible(device, '25 / 500', 'add-note-filled');
  await pressButton(device, 'Back');
  await captureWhenVisible(device, 'Discard changes?', 'discard-dialog');
});

test('send instruction', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const device = await openApp(company.operator);
  await openTripAction(device, trip, 'Send instruction');

  await fillField(device, 'Instruction', 'Use bay 6 tonight.');
  await device.capture('send-instruction-filled');
  await device.goOffline();
  await captureWhenVisible(device, /Send it when you are back online/, 'send-instruction-offline');
});
