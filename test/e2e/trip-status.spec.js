import { expect, test } from '../support/e2e';
import { getButton, openTrip, pressButton } from '../support/e2e/steps';
import { addMinutes } from '../support/sampleValues';

const STATUS_BUTTONS = /^(Departed|In progress|Arrived)$/;

test('only Departed is offered, and it unlocks 60 minutes before departure', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip({ departsInMinutes: 90 });
  const device = await openApp(company.captain);
  const { page } = device;
  await openTrip(device);

  await expect(getButton(device, STATUS_BUTTONS)).toHaveAccessibleName('Departed');
  await expect(getButton(device, 'Departed')).toBeDisabled();
  await expect(page.getByText('60 minutes before departure')).toBeVisible();

  // The limit passes a few seconds after this edit, with no further event from the server.
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    depart_at: addMinutes(Date.now(), 60.1),
  });
  await expect(getButton(device, 'Departed')).toBeEnabled({ timeout: 30_000 });
});

test('a captain moves a trip through to arrived', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  await company.createBooking(trip, { ticket_count: 2 });
  const device = await openApp(company.captain);
  const { page } = device;
  await openTrip(device);

  for (const name of ['Departed', 'In progress', 'Arrived']) await pressButton(device, name);
  await expect(page.getByText('2 passengers are still unchecked')).toBeVisible();
  await pressButton(device, 'Mark as arrived');

  await expect(getButton(device, STATUS_BUTTONS)).toHaveCount(0);
  await expect
    .poll(() => company.operator.request('GET', `/trips/${trip.id}`))
    .toMatchObject({ status: 'arrived' });
});

test('a double tap advances the status once', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const device = await openApp(company.captain);
  await openTrip(device);

  await getButton(device, 'Departed').dblclick({ delay: 80 });

  await expect(getButton(device, 'In progress')).toBeEnabled();
  expect(await company.operator.request('GET', `/trips/${trip.id}`)).toMatchObject({
    status: 'departed',
  });
});

test('a status change on a stale version reloads the trip', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const bus = await company.createBus({ plate: 'WB 19 K 0007' });
  const device = await openApp(company.captain);
  const { page, holdRequests } = device;
  await openTrip(device);
  const releaseManifest = await holdRequests('GET', `/trips/${trip.id}/manifest`);
  const releaseTrips = await holdRequests('GET', '/trips');
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    bus_id: bus.id,
  });

  await pressButton(device, 'Departed');

  await expect(page.getByText('Trip was changed by operations')).toBeVisible();
  releaseManifest();
  releaseTrips();
  await expect(page.getByText('WB 19 K 0007', { exact: true })).toBeVisible();
  await expect(getButton(device, 'Departed')).toBeEnabled();
});
