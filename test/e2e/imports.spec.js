import { requestJson } from '../support/apiClient';
import { expect, test } from '../support/e2e';
import {
  buildCsvFile,
  chooseFile,
  createApiKey,
  getImportFilePath,
  openApiKeys,
  openBookingImport,
  openStopImport,
} from '../support/e2e/imports';
import { getScanResult, openScanner } from '../support/e2e/scanner';
import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  pickOption,
  pressButton,
} from '../support/e2e/steps';

async function saveRouteAndExpectStops(device, company, expectedStops) {
  await pressButton(device, 'Save route');
  const getStops = async () => {
    const { items } = await company.operator.request('GET', '/routes');
    return items[0]?.stops.map((stop) => [stop.name, stop.offset_min]);
  };
  await expect.poll(getStops).toEqual(expectedStops);
}

async function getBookings(company, trip) {
  const { bookings } = await company.operator.request('GET', `/trips/${trip.id}/manifest`);
  return bookings.map((booking) => [booking.seat, booking.passenger_name, booking.state]);
}

test('a Windows CSV file with unknown headers and a missing time becomes a route', async ({
  company,
  openApp,
}) => {
  const device = await openApp(company.operator);
  const lines = ['Linha 7', 'paragem;saída', 'São Bento;6.50', 'Campanhã;', 'Maia;7.35'];
  await openStopImport(device);

  await chooseFile(device, buildCsvFile('linha.csv', lines, 'latin1'));
  await pickOption(device, 'Stop name', 'paragem');
  await pickOption(device, 'Time', 'saída');
  await expect(getText(device, 'Row 4 · No time')).toBeVisible();
  await pressButton(device, 'Use 3 stops');
  await pressButton(device, /^Stop 2,/);
  await fillField(device, 'Minutes from departure', '20');
  await pressButton(device, 'Update stop');

  await saveRouteAndExpectStops(device, company, [
    ['São Bento', 0],
    ['Campanhã', 20],
    ['Maia', 45],
  ]);
});

test('a sheet of a workbook becomes a route that runs past midnight', async ({
  company,
  openApp,
}) => {
  const device = await openApp(company.operator);
  await openStopImport(device);

  await chooseFile(device, getImportFilePath('timetable.xlsx'));
  await pickOption(device, 'Sheet', 'Outbound');
  await pressButton(device, 'Use 3 stops');

  await saveRouteAndExpectStops(device, company, [
    ['Esplanade', 0],
    ['Kolaghat', 85],
    ['Digha', 270],
  ]);
});

test('a trip of a GTFS feed becomes a route', async ({ company, openApp }) => {
  const device = await openApp(company.operator);
  await openStopImport(device);

  await chooseFile(device, getImportFilePath('feed.zip'));
  await pickOption(device, 'Trip', '23:30');
  await pressButton(device, 'Use 2 stops');

  await saveRouteAndExpectStops(device, company, [
    ['Harbour', 0],
    ['Central', 95],
  ]);
});

test('a booking file is imported once, and a later one moves and cancels', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip();
  const device = await openApp(company.operator);
  await openBookingImport(device);
  await chooseFile(device, getImportFilePath('bookings.xlsx'));
  await pressButton(device, 'Import 2 bookings');
  await expect(getText(device, 'Bookings imported: 2 added')).toBeVisible();

  await pressButton(device, 'Import bookings');
  await chooseFile(device, getImportFilePath('bookings.xlsx'));
  await expect(getText(device, 'Up to date')).toBeVisible();

  const changes = ['Reference;Seat;Status', '88001;9;', '88002;;Cancelled'];
  await chooseFile(device, buildCsvFile('changes.csv', changes));
  await pressButton(device, 'Import 2 bookings');
  await confirmDialog(device, 'Import');

  await expect
    .poll(() => getBookings(company, trip))
    .toEqual([
      [5, 'Tom Weiss', 'cancelled'],
      [9, 'Asha Rao', 'unchecked'],
    ]);
});

test('a marketplace books with a new key, and the captain scans the ticket', async ({
  company,
  openApp,
  server,
}) => {
  await company.createTrip({ departsInMinutes: 30 });
  const operator = await openApp(company.operator);
  await openApiKeys(operator);
  const token = await createApiKey(operator, 'SeatFinder');
  const captain = await openApp(company.captain);
  await openScanner(captain);

  const listTrips = () => requestJson(server.url, 'GET', '/marketplace/trips', { token });
  const [trip] = (await listTrips()).items;
  const body = { trip_id: trip.id, passenger_name: 'Asha Rao', seat: trip.free_seats[3] };
  const booking = await requestJson(server.url, 'PUT', '/marketplace/bookings/MK-1', {
    token,
    body,
  });
  await expect(getButton(captain, 'Passenger list, 0 of 1 boarded')).toBeVisible();
  await captain.camera.showQrCode(booking.qr_payload);
  await expect(getScanResult(captain)).toHaveText(/Valid.*Asha Rao.*Seat4/);

  await pressButton(operator, 'Revoke SeatFinder');
  await confirmDialog(operator, 'Revoke key');
  await expect(getText(operator, 'Key revoked')).toBeVisible();
  await expect(listTrips()).rejects.toMatchObject({ status: 401 });
});
