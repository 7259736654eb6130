import { test } from '../support/e2e';
import { openCreateMenuItem } from '../support/e2e/operations';
import { createLongTrip, LONG_NAME } from '../support/e2e/operationsData';
import {
  fillField,
  getButton,
  getByRole,
  getText,
  openTab,
  pickOption,
  pressButton,
  returnToList,
} from '../support/e2e/steps';

async function createBusyDay(company) {
  const imran = await company.createAccount({ name: 'Imran Sheikh' });
  const dighaRoute = await company.createRoute({ name: 'Kolkata – Digha' });
  const runningTrip = await company.createTrip({
    route: dighaRoute,
    captain: imran,
    departsInMinutes: -40,
  });
  const bookings = await company.createBookings(runningTrip, 12);
  for (const booking of bookings.slice(0, 10)) await company.boardBooking(booking);
  await company.setTripStatus(runningTrip, 'in_progress');
  await imran.request('POST', `/trips/${runningTrip.id}/notes`, {
    id: crypto.randomUUID(),
    category: 'delay',
    text: '25 min at the toll plaza',
  });
  await createLongTrip(company, { captain: null });
  await company.createTrip({ departsInMinutes: 5 });
}

test('the dashboard of a busy day', async ({ company, openApp }) => {
  await createBusyDay(company);
  await company.createAccount({ name: LONG_NAME, status: 'pending' });
  await company.createAccount({ name: 'অনির্বাণ চট্টোপাধ্যায়', status: 'suspended' });
  const device = await openApp(company.operator);
  await getText(device, 'Needs action').waitFor();
  await device.capture('operations-trips');

  await pressButton(device, /^Kolkata – Digha/);
  await getButton(device, 'Edit trip').waitFor();
  await device.capture('operations-trip-open');
  await returnToList(device);

  await pressButton(device, 'Previous day');
  await pressButton(device, 'Previous day');
  await getText(device, 'No trips on this day').waitFor();
  await device.capture('operations-trips-empty-day');
  await pressButton(device, 'Back to today');
  await pressButton(device, 'Search trips');
  await device.page.getByRole('searchbox').fill('Goa');
  await getText(device, 'Nothing found for “Goa”').waitFor();
  await device.capture('operations-trips-no-matches');

  const firstRows = { Buses: /^WB/, Routes: /^Kolkata/, Captains: /^Arjun/, Bookings: /^Meera/ };
  for (const [tab, name] of Object.entries(firstRows)) {
    await openTab(device, tab);
    await getButton(device, name).first().waitFor();
    await device.capture(`operations-${tab.toLowerCase()}`);
  }

  await pressButton(device, 'Create');
  await device.capture('operations-create-menu');
  await pressButton(device, /New booking.*Book a seat/);
  await getByRole(device, 'radio', /^Kolkata – Digha/).waitFor();
  await device.capture('operations-trip-picker');
  await pressButton(device, 'Close');

  await openTab(device, 'Trips');
  await getText(device, 'Needs action').waitFor();
  await device.goOffline();
  await device.page
    .getByText(/^Offline/)
    .first()
    .waitFor();
  await device.capture('operations-offline');
});

test('the dashboard of a new company', async ({ company, openApp }) => {
  let releaseDashboard;
  const device = await openApp(company.operator, {
    beforeStart: async ({ holdRequests }) => {
      releaseDashboard = await holdRequests('GET', '/dashboard');
    },
  });
  await device.capture('operations-loading');
  releaseDashboard();
  await getButton(device, 'Add a bus').waitFor();
  await device.capture('operations-setup');

  for (const tab of ['Buses', 'Routes', 'Bookings']) {
    await openTab(device, tab);
    await getText(device, `No ${tab.toLowerCase()} yet`).waitFor();
    await device.capture(`operations-${tab.toLowerCase()}-empty`);
  }

  await company.createBus();
  await openTab(device, 'Trips');
  await getButton(device, 'Add a route').waitFor();
  await device.capture('operations-setup-started');

  await device.failRequests('GET', '/accounts');
  await openTab(device, 'Captains');
  await getButton(device, 'Retry').waitFor();
  await device.capture('operations-error');
});

test('a captain’s account', async ({ company, openApp }) => {
  await company.operator.request('POST', '/instructions', {
    id: crypto.randomUUID(),
    captain_id: company.captain.id,
    text: 'Collect the new fuel card from the depot office.',
  });
  const device = await openApp(company.operator);
  await openTab(device, 'Captains');
  await pressButton(device, /^Arjun Das/);
  await device.page.getByText(/Not seen yet/).waitFor();
  await device.capture('account-captain');
});

test.describe('an agent', () => {
  test.use({ hasEmptyDatabase: true });

  test('companies and approvals', async ({ seed, openApp }) => {
    const device = await openApp(await seed.getAgent());
    await getText(device, 'No companies yet').waitFor();
    await device.capture('agent-empty');

    await pressButton(device, 'Create a company');
    await pressButton(device, 'Create company');
    await device.capture('company-editor-errors');
    await fillField(device, 'Company name', 'North Bengal Hill and Dooars Transport Cooperative');
    await fillField(device, 'Company code', 'north-bengal-hills');
    const company = await seed.createCompany();
    await company.createAccount({ name: LONG_NAME, status: 'pending' });
    const trip = await company.createTrip({ captain: null, departsInMinutes: -1 });
    await company.createBooking(trip);
    await pressButton(device, 'Create company');
    await getText(device, 'Company created').waitFor();
    await device.capture('company-created');

    await device.start();
    await getText(device, 'Needs action').waitFor();
    await device.capture('agent-trips');
    await openTab(device, 'Bookings');
    await getButton(device, /^Meera Nair.*Eastern Star Travels/s).waitFor();
    await device.capture('agent-bookings');
    await openCreateMenuItem(device, 'New trip');
    await getByRole(device, 'radio', /^North Bengal/).waitFor();
    await device.capture('agent-company-picker');
    await pressButton(device, 'Close');
    await pickOption(device, 'Company', 'North Bengal');
    await openTab(device, 'Captains');
    await getText(device, 'Nobody has registered yet').waitFor();
    await device.capture('agent-captains-empty');

    await pressButton(device, '1 to approve');
    await getButton(device, /Pending$/).waitFor();
    await device.capture('agent-pending');
    await pressButton(device, /Pending$/);
    await device.capture('account-pending');
    await pressButton(device, 'Reject');
    await device.capture('account-reject-dialog');
  });
});
