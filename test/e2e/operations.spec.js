import { expect, test } from '../support/e2e';
import {
  confirm,
  fillBooking,
  fillBus,
  fillField,
  fillRoute,
  fillTrip,
  getByRole,
  getText,
  openCreateMenuItem,
  pickOption,
  press,
  toPickerText,
} from '../support/e2e/operations';
import { addMinutes, ROUTE_NAME, ROUTE_STOPS } from '../support/sampleValues';
import { PASSWORD } from '../support/seed';

const TRIP_CARD = new RegExp(`^${ROUTE_NAME}`);
const PLATE = 'WB 19 K 4821';
const MINUTES_PER_DAY = 24 * 60;

/** Follows the dashboard's guide from no data to the detail of a trip in 30 minutes. */
async function setUpFirstTrip(device, captainName) {
  await press(device, 'Add a bus');
  await fillBus(device, PLATE, 40);
  await press(device, 'Save bus');
  await press(device, 'Add a route');
  await fillRoute(device, ROUTE_NAME, ROUTE_STOPS);
  await press(device, 'Save route');
  await press(device, 'Schedule a trip');
  const departAt = addMinutes(Date.now(), 30);
  await fillTrip(device, { routeName: ROUTE_NAME, plate: PLATE, captainName, departAt });
  await press(device, 'Create trip');
}

async function register(device, { name, email, role, companyCode }) {
  await press(device, 'Create account');
  await fillField(device, 'Name', name);
  await fillField(device, 'Email', email);
  await device.page
    .getByLabel('Password', { exact: true })
    .filter({ visible: true })
    .fill(PASSWORD);
  await press(device, role, 'radio');
  await fillField(device, 'Company code', companyCode);
  await press(device, 'Create account');
  await expect(getText(device, 'Awaiting approval')).toBeVisible();
}

async function approveAccount(agentDevice, name) {
  await press(agentDevice, 'Captains', 'tab');
  await press(agentDevice, new RegExp(`^${name},.*Pending`));
  await press(agentDevice, 'Approve');
  await confirm(agentDevice, 'Approve');
  await expect(getByRole(agentDevice, 'button', 'Suspend')).toBeVisible();
  await press(agentDevice, 'Back');
}

async function openTripEditor(device) {
  await press(device, TRIP_CARD);
  await press(device, 'Edit trip');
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
  await press(agent, /to approve$/);
  await approveAccount(agent, 'Imran Sheikh');
  await press(captain, 'Refresh');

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
  await expect(
    getByRole(captain, 'button', new RegExp(`^${ROUTE_NAME}.*${PLATE}.*Scheduled`)),
  ).toBeVisible();
});

test('a cancellation reaches the captain’s open trip as a push and a red banner', async ({
  company,
  openApp,
}) => {
  await createCurrentTrip(company);
  const captain = await openApp(company.captain);
  await press(captain, TRIP_CARD);
  const operator = await openApp(company.operator);

  await openTripEditor(operator);
  await press(operator, 'Cancel trip');
  await fillField(operator, 'Reason', 'Road closed');
  await press(operator, 'Cancel trip');

  await expect(captain.page.getByText(/Reason: Road closed/)).toBeVisible();
  await expect(getText(captain, 'Road closed')).toBeVisible();
  for (const name of ['Passengers', 'Scan tickets', 'Add note', 'Chat', 'Departed']) {
    await expect(getByRole(captain, 'button', name)).toBeDisabled();
  }
});

test('a second booking for seat 5 is blocked', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  await company.createBooking(trip, { seat: 5 });
  const operator = await openApp(company.operator);

  await openCreateMenuItem(operator, 'New booking');
  await press(operator, TRIP_CARD, 'radio');
  await fillBooking(operator, 'Sofia Álvarez', 5);
  await press(operator, 'Book seat 5');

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
  await press(operator, 'Save trip');
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    captain_id: null,
  });
  releaseSave();
  await expect(getText(operator, 'Trip was changed by operations')).toBeVisible();
  await press(operator, 'Save trip');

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
  await press(operator, TRIP_CARD);
  await press(operator, /Repeat trip/);

  for (let count = 0; count < 6; count += 1) {
    await operator.page.getByRole('checkbox', { checked: false }).first().click();
  }
  await press(operator, /^Until:/);
  await operator.pickDateTime(
    toPickerText(addMinutes(trip.depart_at, 7 * MINUTES_PER_DAY)).slice(0, 10),
  );
  await press(operator, 'Create 7 trips');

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
  await press(operator, 'Bookings', 'tab');
  await press(operator, /^Sofia Álvarez/);
  await press(operator, 'Share ticket');
  await expect.poll(() => operator.getStandInCalls('sharePdf')).toHaveLength(1);
  const [{ html }] = await operator.getStandInCalls('sharePdf');
  await page.setContent(html);

  const captain = await openApp(company.captain);
  await press(captain, 'Scan tickets');
  await captain.camera.showPng(await page.locator('main').screenshot());

  await expect(captain.page.getByTestId('scan-result')).toContainText(/Valid.*Sofia Álvarez/s);
});

test('on a tablet, opening another record asks before discarding an edit', async ({
  company,
  openApp,
}) => {
  const [firstBus, secondBus] = [await company.createBus(), await company.createBus()];
  const operator = await openApp(company.operator, { viewport: { width: 1180, height: 820 } });
  await press(operator, 'Buses', 'tab');
  await press(operator, new RegExp(`^${firstBus.plate}`));
  await fillField(operator, 'Seats', '45');

  await press(operator, new RegExp(`^${secondBus.plate}`));
  await confirm(operator, 'Discard');

  await expect(getByRole(operator, 'textbox', 'Plate')).toHaveValue(secondBus.plate);
  await expect(getByRole(operator, 'textbox', 'Seats')).toHaveValue('40');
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
    await press(agent, 'Create a company');
    await fillField(agent, 'Company name', 'Hill Line');
    await fillField(agent, 'Company code', 'hill');
    await press(agent, 'Create company');
    await press(agent, 'Done');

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
    await press(operator, 'Refresh');
    await press(captain, 'Refresh');

    await setUpFirstTrip(operator, 'Arjun Das');
    await press(operator, 'New booking');
    await fillBooking(operator, 'Sofia Álvarez', 14);
    await press(operator, 'Book seat 14');
    const qrCode = await getByRole(operator, 'img', 'Ticket QR code').screenshot();

    await press(captain, 'Scan tickets');
    await captain.camera.showPng(qrCode);

    await expect(captain.page.getByTestId('scan-result')).toContainText(
      /Valid.*Sofia Álvarez.*14/s,
    );
    await expect(operator.page.getByText(/^Boarded \w{3} \d/)).toBeVisible();
  });
});
