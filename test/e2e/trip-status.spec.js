import { expect, test } from '../support/e2e';
import { getButton, openTrip } from '../support/e2e/captainScreens';
import { addMinutes } from '../support/sampleValues';

const STATUS_BUTTONS = /^(Departed|In progress|Arrived)$/;

test('only Departed is offered, and it unlocks 60 minutes before departure', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip({ departsInMinutes: 90 });
  const { page } = await openApp(company.captain);
  await openTrip(page);

  await expect(getButton(page, STATUS_BUTTONS)).toHaveAccessibleName('Departed');
  await expect(getButton(page, 'Departed')).toBeDisabled();
  await expect(page.getByText('60 minutes before departure')).toBeVisible();

  // The limit passes a few seconds after this edit, with no further event from the server.
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    depart_at: addMinutes(Date.now(), 60.1),
  });
  await expect(getButton(page, 'Departed')).toBeEnabled({ timeout: 30_000 });
});

test('a captain moves a trip through to arrived', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  await company.createBooking(trip, { ticket_count: 2 });
  const { page } = await openApp(company.captain);
  await openTrip(page);

  for (const name of ['Departed', 'In progress', 'Arrived']) await getButton(page, name).click();
  await expect(page.getByText('2 passengers are still unchecked')).toBeVisible();
  await getButton(page, 'Mark as arrived').click();

  await expect(getButton(page, STATUS_BUTTONS)).toHaveCount(0);
  await expect
    .poll(() => company.operator.request('GET', `/trips/${trip.id}`))
    .toMatchObject({ status: 'arrived' });
});

test('a double tap advances the status once', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const { page } = await openApp(company.captain);
  await openTrip(page);

  await getButton(page, 'Departed').dblclick({ delay: 80 });

  await expect(getButton(page, 'In progress')).toBeEnabled();
  expect(await company.operator.request('GET', `/trips/${trip.id}`)).toMatchObject({
    status: 'departed',
  });
});

test('a status change on a stale version reloads the trip', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const bus = await company.createBus({ plate: 'WB 19 K 0007' });
  const { page, holdRequests } = await openApp(company.captain);
  await openTrip(page);
  const releaseManifest = await holdRequests('GET', `/trips/${trip.id}/manifest`);
  const releaseTrips = await holdRequests('GET', '/trips');
  await company.operator.request('PATCH', `/trips/${trip.id}`, {
    version: trip.version,
    bus_id: bus.id,
  });

  await getButton(page, 'Departed').click();

  await expect(page.getByText('Trip was changed by operations')).toBeVisible();
  releaseManifest();
  releaseTrips();
  await expect(page.getByText('WB 19 K 0007', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Departed')).toBeEnabled();
});
