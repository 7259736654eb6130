import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/e2e';
import { addNote, createBoardingTrip, createSoldOutTrip } from '../support/e2e/captainData';
import { LONG_ROUTE_NAME } from '../support/e2e/operationsData';
import {
  captureWhenVisible,
  dismissPushBanner,
  getButton,
  openTrip,
  pressAndCapture,
  pressButton,
  returnToList,
} from '../support/e2e/steps';
import { addMinutes } from '../support/sampleValues';

const MINUTES_PER_DAY = 24 * 60;

async function createNamedTrip(company, name, departsInMinutes, status) {
  const route = await company.createRoute({ name });
  const trip = await company.createTrip({ route, departsInMinutes });
  await company.createBookings(trip, 6);
  return status ? company.setTripStatus(trip, status) : trip;
}

async function scrollAndCapture({ page, capture }, text, name) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
  await capture(name);
}

/** Runs in the page. expo-localization reads `hourCycle`, which Chromium leaves out by default. */
function installTwelveHourClock() {
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.resolvedOptions = function getResolvedOptions() {
    return { ...resolvedOptions.call(this), hourCycle: 'h12' };
  };
}

test('My trips without data', async ({ company, openApp }) => {
  let release;
  let restore;
  const device = await openApp(company.captain, {
    async beforeStart({ failRequests, holdRequests }) {
      restore = await failRequests('GET', '/trips');
      release = await holdRequests('GET', '/trips');
    },
  });
  await captureWhenVisible(device, 'My trips', 'my-trips-loading');
  release();
  await captureWhenVisible(device, 'Could not load this', 'my-trips-error');
  await restore();
  await pressAndCapture(device, 'Retry', 'No trips assigned yet', 'my-trips-empty');
});

test('a captain’s trips', async ({ company, openApp }) => {
  const { trip } = await createBoardingTrip(company);
  await addNote(company.operator, trip, 'passenger', 'Two passengers have a wheelchair.');
  await createNamedTrip(company, 'Siliguri – Kolkata', MINUTES_PER_DAY);
  await createNamedTrip(company, 'Kolkata – Digha', 3 * MINUTES_PER_DAY, 'cancelled');
  await createNamedTrip(company, 'Kolkata – Asansol', -3 * MINUTES_PER_DAY, 'arrived');
  const device = await openApp(company.captain);
  const switchTrip = async (name) => {
    await returnToList(device);
    await openTrip(device, name);
  };
  await captureWhenVisible(device, 'Ready offline', 'my-trips');

  await openTrip(device);
  await device.capture('trip-detail');
  await switchTrip('Siliguri – Kolkata');
  await device.capture('trip-detail-too-early');
  await switchTrip('Kolkata – Digha');
  await device.capture('trip-detail-cancelled');
  await switchTrip('Kolkata – Asansol');
  await device.capture('trip-detail-arrived');

  await switchTrip();
  const instruction = { id: randomUUID(), trip_id: trip.id, text: 'Use bay 6 tonight.' };
  await company.operator.request('POST', '/instructions', instruction);
  await dismissPushBanner(device);
  await expect(getButton(device, 'Got it')).toBeVisible();
  await device.goOffline();
  await pressButton(device, 'Departed');
  await pressAndCapture(device, 'In progress', 'waiting', 'trip-detail-offline');
  await pressAndCapture(device, 'Arrived', 'still unchecked', 'trip-detail-confirm-arrival');
});

test('Trip detail without data', async ({ company, openApp }) => {
  const trip = await company.createTrip({ departsInMinutes: -5 });
  const device = await openApp(company.operator);
  await device.failRequests('GET', `/trips/${trip.id}/manifest`);
  const release = await device.holdRequests('GET', `/trips/${trip.id}/manifest`);
  await pressAndCapture(device, /^Kolkata – Siliguri,/, /^Trip$/, 'trip-detail-loading');
  release();
  await captureWhenVisible(device, 'Could not load this', 'trip-detail-error');
  await device.holdRequests('GET', `/trips/${trip.id}/manifest`);
  await pressButton(device, 'Retry');
  await expect(device.page.getByText('taking too long')).toBeVisible({ timeout: 30_000 });
  await device.capture('trip-detail-timeout');
  await device.goOffline();
  await device.page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressAndCapture(device, 'Retry', 'No connection', 'trip-detail-no-connection');
});

test('Trip detail for an operator', async ({ company, openApp }) => {
  const { trip } = await createBoardingTrip(company);
  await addNote(company.captain, trip, 'delay', '25 min at the toll plaza');
  const instruction = { id: randomUUID(), trip_id: trip.id, text: 'Use bay 6 tonight.' };
  await company.operator.request('POST', '/instructions', instruction);
  const device = await openApp(company.operator);
  await openTrip(device);
  await device.capture('trip-detail-staff');
  await scrollAndCapture(device, 'Volvo 9600', 'trip-detail-staff-scrolled');

  const laterTime = addMinutes(trip.depart_at, 90);
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    depart_at: laterTime,
    captain_id: null,
  });
  await expect(getButton(device, 'Send instruction')).toBeDisabled();
  await pressAndCapture(device, 'Departed', 'Depart early?', 'trip-detail-confirm-early');
});

test('a 12-hour clock', async ({ company, openApp }) => {
  await createBoardingTrip(company);
  const device = await openApp(company.captain, {
    beforeStart: ({ page }) => page.addInitScript(installTwelveHourClock),
  });
  await captureWhenVisible(device, /Ready offline.*[AP]M/, 'my-trips-12-hour');
  await openTrip(device);
  await device.capture('trip-detail-12-hour');
  await device.goOffline();
  await device.start();
  await captureWhenVisible(device, /^Offline/, 'my-trips-offline');
});

test('a 90-seat bus on a 40-stop route', async ({ company, openApp }) => {
  const { trip } = await createSoldOutTrip(company);
  await addNote(company.captain, trip, 'mechanical', 'The rear door sticks. '.repeat(12));
  const captainDevice = await openApp(company.captain);
  await captureWhenVisible(captainDevice, 'Ready offline', 'my-trips-long');

  const device = await openApp(company.operator);
  await openTrip(device, LONG_ROUTE_NAME);
  await device.capture('trip-detail-long');
  await pressButton(device, 'Show all 40 stops');
  await scrollAndCapture(device, /^Stops$/, 'trip-detail-long-stops');
  await scrollAndCapture(device, 'The bus is full', 'trip-detail-long-seats');
});
