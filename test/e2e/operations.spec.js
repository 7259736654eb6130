import { expect, test } from '../support/e2e';
import {
  fillBooking,
  fillBus,
  fillRoute,
  fillTrip,
  openCreateMenuItem,
  toPickerText,
} from '../support/e2e/operations';
import { getScanResult } from '../support/e2e/scanner';
import {
  confirmDialog,
  fillField,
  getButton,
  getByRole,
  getText,
  openTab,
  openTrip,
  pickOption,
  pressButton,
  pressRadio,
} from '../support/e2e/steps';
import { addMinutes, ROUTE_NAME, ROUTE_STOPS } from '../support/sampleValues';
import { PASSWORD } from '../support/seed';

const TRIP_CARD = new RegExp(`^${ROUTE_NAME}`);
const PLATE = 'WB 19 K 4821';
const MINUTES_PER_DAY = 24 * 60;
const TABLET_VIEWPORT = { width: 1180, height: 820 };

/** Follows the dashboard's guide from no data to the detail of a trip in 30 minutes. */
async function setUpFirstTrip(device, captainName) {
  await pressButton(device, 'Add a bus');
  await fillBus(device, PLATE, 40);
  await pressButton(device, 'Save bus');
  await pressButton(device, 'Add a route');
  await fillRoute(device, ROUTE_NAME, ROUTE_STOPS);
  await pressButton(device, 'Save route');
  await pressButton(device, 'Schedule a trip');
  const departAt = addMinutes(Date.now(), 30);
  await fillTrip(device, { routeName: ROUTE_NAME, plate: PLATE, captainName, departAt });
  await pressButton(device, 'Create trip');
}

async function register(device, { name, email, role, companyCode }) {
  await pressButton(device, 'Create account');
  await fillField(device, 'Name', name);
  await fillField(device, 'Email', email);
  await device.page
    .getByLabel('Password', { exact: true })
    .filter({ visible: true })
    .fill(PASSWORD);
  await pressRadio(device, role);
  await fillField(device, 'Company code', companyCode);
  await pressButton(device, 'Create account');
  await expect(getText(device, 'Awaiting approval')).toBeVisible();
}

async function approveAccount(agentDevice, name) {
  await openTab(agentDevice, 'Captains');
  await pressButton(agentDevice, new RegExp(`^${name},.*Pending`));
  await pressButton(agentDevice, 'Approve');
  await confirmDialog(agentDevice, 'Approve');
  await expect(getButton(agentDevice, 'Suspend')).toBeVisible();
  await pressButton(agentDevice, 'Back');
}

async function openTripEditor(device) {
  await openTrip(device);
  await pressButton(device, 'Edit trip');
}

/** A dashboard trip must overlap the local day, whatever the time of the run. */
const createCurrentTrip = (company, fields) =>
  company.createTrip({ departsInMinutes: -1, ...fields });

test('a new captain waits for an agent’s approval', async ({ company, seed, openApp }) => {
  const newCaptain = await company.createAccount({ name: 'Imran Sheikh', status: 'pending' });
  const tripRequests = [];
  const captain = await openApp(newCaptain, {
    beforeStart: ({ page }) =>
      page.on(
        'request',
        (request) => request.url().includes('/trips') && tripRequests.push(request.url()),
      ),
  });
  await expect(getText(captain, 'Awaiting approval')).toBeVisible();
  expect(tripRequests).toEqual([]);

  const agent = await openApp(await seed.getAgent());
  await pressButton(agent, /to approve$/);
  await approveAccount(agent, 'Imran Sheikh');
  await pressButton(captain, 'Refresh');

  await expect(getText(captain, 'No trips assigned yet')).toBeVisible();
});

test('an operator with no data assigns a trip, and the captain gets a push', async ({
  company,
  openApp,
}) => {
  const captain = await openApp(company.captain);
  await expect(getText(captain, 'No trips assigned yet')).toBeVisible();

  await setUpFirstTrip(await openApp(company.operator), company.captain.name);

  await expect(getText(captain, 'New trip assigned')).toBeVisible();
  await expect(getByRole(captain, 'heading', /^(Today|Upcoming)$/)).toBeVisible();
  await expect(getButton(captain, new RegExp(`^${ROUTE_NAME}.*${PLATE}.*Scheduled`))).toBeVisible();
});

test('a cancellation reaches the captain’s open trip as a push and a red banner', async ({
  company,
  openApp,
}) => {
  await createCurrentTrip(company);
  const captain = await openApp(company.captain);
  await openTrip(captain);
  const operator = await openApp(company.operator);

  await openTripEditor(operator);
  await pressButton(operator, 'Cancel trip');
  await fillField(operator, 'Reason', 'Road closed');
  await pressButton(operator, 'Cancel trip');

  await expect(captain.page.getByText(/Reason: Road closed/)).toBeVisible();
  await expect(getText(captain, 'Road closed')).toBeVisible();
  for (const name of ['Passengers', 'Scan tickets', 'Add note', 'Chat', 'Departed']) {
    await expect(getButton(captain, name)).toBeDisabled();
  }
});

test('a second booking for seat 5 is blocked', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  await company.createBooking(trip, { seat: 5 });
  const operator = await openApp(company.operator);

  await openCreateMenuItem(operator, 'New booking');
  await pressRadio(operator, TRIP_CARD);
  await fillBooking(operator, 'Sofia Álvarez', 5);
  await pressButton(operator, 'Book seat 5');

  await expect(getText(operator, 'Seat 5 already booked')).toBeVisible();
  const { bookings } = await company.operator.request('GET', `/trips/${trip.id}/manifest`);
  expect(bookings).toHaveLength(1);
});

test('an edit merges with a colleague’s change after a stale version', async ({
  company,
  openApp,
}) => {
  const trip = await createCurrentTrip(company);
  const spareBus = await company.createBus({ plate: 'WB 19 K 0002' });
  const operator = await openApp(company.operator);
  await openTripEditor(operator);
  await pickOption(operator, 'Bus', spareBus.plate);

  const releaseSave = await operator.holdRequests('PATCH', `/trips/${trip.id}`);
  await pressButton(operator, 'Save trip');
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    captain_id: null,
  });
  releaseSave();
  await expect(getText(operator, 'Trip was changed by operations')).toBeVisible();
  await pressButton(operator, 'Save trip');

  await expect(getText(operator, 'Trip saved')).toBeVisible();
  expect(await company.operator.request('GET', `/trips/${trip.id}`)).toMatchObject({
    bus_id: spareBus.id,
    captain_id: null,
  });
});

test('a trip is repeated on every day of the next week', async ({ company, openApp }) => {
  const trip = await createCurrentTrip(company);
  const captain = await openApp(company.captain);
  const operator = await openApp(company.operator);
  await openTrip(operator);
  await pressButton(operator, /Repeat trip/);

  for (let count = 0; count < 6; count += 1) {
    await operator.page.getByRole('checkbox', { checked: false }).first().click();
  }
  await pressButton(operator, /^Until:/);
  await operator.pickDateTime(
    toPickerText(addMinutes(trip.depart_at, 7 * MINUTES_PER_DAY)).slice(0, 10),
  );
  await pressButton(operator, 'Create 7 trips');

  await expect(getText(operator, '7 trips created')).toBeVisible();
  await expect(getText(captain, '7 new trips assigned')).toBeVisible();
  const { items } = await company.operator.request('GET', '/trips');
  expect(items.map((item) => item.depart_at)).toEqual(
    Array.from({ length: 8 }, (_, day) => addMinutes(trip.depart_at, day * MINUTES_PER_DAY)),
  );
});

test('a captain scans the ticket that was shared as a PDF', async ({ company, openApp, page }) => {
  await company.createBooking(await company.createTrip(), { passenger_name: 'Sofia Álvarez' });
  const operator = await openApp(company.operator);
  await openTab(operator, 'Bookings');
  await pressButton(operator, /^Sofia Álvarez/);
  await pressButton(operator, 'Share ticket');
  await expect.poll(() => operator.getStandInCalls('sharePdf')).toHaveLength(1);
  const [{ html }] = await operator.getStandInCalls('sharePdf');
  await page.setContent(html);

  const captain = await openApp(company.captain);
  await pressButton(captain, 'Scan tickets');
  await captain.camera.showPng(await page.locator('main').screenshot());

  await expect(getScanResult(captain)).toContainText(/Valid.*Sofia Álvarez/s);
});

test('on a tablet, opening another record asks before discarding an edit', async ({
  company,
  openApp,
}) => {
  const [firstBus, secondBus] = [await company.createBus(), await company.createBus()];
  const operator = await openApp(company.operator, { viewport: TABLET_VIEWPORT });
  await openTab(operator, 'Buses');
  await pressButton(operator, new RegExp(`^${firstBus.plate}`));
  await fillField(operator, 'Seats', '45');

  await pressButton(operator, new RegExp(`^${secondBus.plate}`));
  await confirmDialog(operator, 'Discard');

  await expect(getByRole(operator, 'textbox', 'Plate')).toHaveValue(secondBus.plate);
  await expect(getByRole(operator, 'textbox', 'Seats')).toHaveValue('40');
});

test('on a tablet, an editor closes after confirming the discard', async ({ company, openApp }) => {
  const operator = await openApp(company.operator, { viewport: TABLET_VIEWPORT });
  await openCreateMenuItem(operator, 'New bus');
  await fillField(operator, 'Seats', '45');

  await pressButton(operator, 'Close panel');
  await confirmDialog(operator, 'Discard');

  await expect(getText(operator, 'Choose an item from the list to see it here')).toBeVisible();
  await expect(getButton(operator, 'Save bus')).toBeHidden();
});

test.describe('from an empty database', () => {
  test.use({ hasEmptyDatabase: true });

  test('a company is set up and its first passenger boards', async ({ server, openApp }) => {
    test.slow();
    const email = 'nadia@example.com';
    await server.runFlask(
      'create-agent',
      '--name',
      'Nadia Rahman',
      '--email',
      email,
      '--password',
      PASSWORD,
    );
    const agent = await openApp({ email, password: PASSWORD });
    await pressButton(agent, 'Create a company');
    await fillField(agent, 'Company name', 'Hill Line');
    await fillField(agent, 'Company code', 'hill');
    await pressButton(agent, 'Create company');
    await pressButton(agent, 'Done');

    const operator = await openApp(null);
    const captain = await openApp(null);
    await register(operator, {
      name: 'Priya Sharma',
      email: 'priya@example.com',
      role: 'Operator',
      companyCode: 'HILL',
    });
    await register(captain, {
      name: 'Arjun Das',
      email: 'arjun@example.com',
      role: 'Captain',
      companyCode: 'hill',
    });
    await approveAccount(agent, 'Priya Sharma');
    await approveAccount(agent, 'Arjun Das');
    await pressButton(operator, 'Refresh');
    await pressButton(captain, 'Refresh');

    await setUpFirstTrip(operator, 'Arjun Das');
    await pressButton(operator, 'New booking');
    await fillBooking(operator, 'Sofia Álvarez', 14);
    await pressButton(operator, 'Book seat 14');
    const qrCode = await getByRole(operator, 'img', 'Ticket QR code').screenshot();

    await pressButton(captain, 'Scan tickets');
    await captain.camera.showPng(qrCode);

    await expect(getScanResult(captain)).toContainText(/Valid.*Sofia Álvarez.*14/s);
    await expect(operator.page.getByText(/^Boarded \w{3} \d/)).toBeVisible();
  });
});
