import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import {
  fillField,
  renderAsOperator,
  waitForBodies,
} from '../../../../test/support/jest/operationsForms';
import { buildRoute, buildStops } from '../../../../test/support/jest/records';
import { getButton, pressButton } from '../../../../test/support/jest/steps';
import RouteEditorScreen from './RouteEditorScreen';

const UPDATE = 'PATCH /routes/:routeId';
const route = buildRoute();

const renderNewRoute = () =>
  renderAsOperator(RouteEditorScreen, { routes: { 'POST /routes': route } });

const renderSavedRoute = (savedRoute = route, routes) =>
  renderAsOperator(RouteEditorScreen, {
    params: { routeId: savedRoute.id },
    routes: { 'GET /routes/:routeId': savedRoute, [UPDATE]: savedRoute, ...routes },
  });

async function addStop(fields) {
  await pressButton('Add stop');
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await pressButton('Add to route');
}

test('creates a route from its stops', async () => {
  const { fakeApi } = await renderNewRoute();
  await fillField('Route name', 'Kolkata – Digha');
  await addStop({ 'Stop name': 'Esplanade', Latitude: '22,56', Longitude: '88.35' });
  await addStop({ 'Stop name': 'Digha', 'Minutes from departure': '275' });
  await pressButton('Save route');

  const [body] = await waitForBodies(fakeApi, 'POST /routes');
  expect(body.stops).toEqual([
    { name: 'Esplanade', lat: 22.56, lon: 88.35, offset_min: 0 },
    { name: 'Digha', lat: null, lon: null, offset_min: 275 },
  ]);
});

test('refuses a route with one stop', async () => {
  const { fakeApi } = await renderNewRoute();
  await fillField('Route name', 'Kolkata – Digha');
  await addStop({ 'Stop name': 'Esplanade' });
  await pressButton('Save route');

  expect(await screen.findByText('Add at least 2 stops')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /routes')).toEqual([]);
});

test('refuses a latitude without a longitude', async () => {
  await renderNewRoute();
  await addStop({ 'Stop name': 'Esplanade', Latitude: '22.56' });

  expect(await screen.findByText('Enter both or neither')).toBeOnTheScreen();
});

test('asks before discarding a typed stop', async () => {
  await renderNewRoute();
  await pressButton('Add stop');
  await fillField('Stop name', 'Esplanade');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Stop name')).toHaveDisplayValue('Esplanade');
});

test('blocks saving until a moved stop has a later offset, and keeps the stop ids', async () => {
  const { fakeApi } = await renderSavedRoute();
  await pressButton('Move Berhampore down');
  await pressButton('Save route');
  await screen.findByText('Correct stop 3');

  await pressButton(/^Stop 3, Berhampore.*Earlier than Siliguri Junction/);
  await fillField('Minutes from departure', '700');
  await pressButton('Update stop');
  await pressButton('Save route');

  const [body] = await waitForBodies(fakeApi, UPDATE);
  const [first, second, third] = route.stops.map((stop) => stop.id);
  expect(body.stops.map((stop) => stop.id)).toEqual([first, third, second]);
});

test('leaves the stops out of a rename', async () => {
  const { fakeApi } = await renderSavedRoute();
  await fillField('Route name', 'Night coach');
  await pressButton('Save route');

  expect(await waitForBodies(fakeApi, UPDATE)).toEqual([{ name: 'Night coach' }]);
});

test('saves a reordering of two stops with equal offsets', async () => {
  const stops = buildStops(['Depot', 'Gate', 'Market'].map((name) => ({ name, offset_min: 0 })));
  const { fakeApi } = await renderSavedRoute(buildRoute({ stops }));
  await pressButton('Move Market up');
  await pressButton('Save route');

  const [body] = await waitForBodies(fakeApi, UPDATE);
  expect(body.stops.map((stop) => stop.name)).toEqual(['Depot', 'Market', 'Gate']);
});

test('saves the removal of the last stop', async () => {
  const { fakeApi } = await renderSavedRoute();
  await pressButton(/^Stop 3,/);
  await pressButton('Remove stop');
  await pressButton('Save route');

  const [body] = await waitForBodies(fakeApi, UPDATE);
  expect(body.stops.map((stop) => stop.name)).toEqual(['Esplanade', 'Berhampore']);
});

test('inserts a new stop at the chosen position', async () => {
  await renderSavedRoute();
  await addStop({
    'Stop name': 'Airport',
    'Minutes from departure': '35',
    'Position on the route': '2',
  });

  expect(await screen.findByLabelText('Stop 2, Airport, After 35 min')).toBeOnTheScreen();
});

test('names the bookings that the removal of a stop would invalidate', async () => {
  const bookings = [{ booking_code: 'TKTAAA01', passenger_name: 'Meera Nair', seat: 1 }];
  const { fakeApi } = await renderSavedRoute(route, {
    [UPDATE]: createErrorResponse(422, 'bookings_invalidated', {
      errors: { stops: ['Invalid.'] },
      details: { booking_count: 1, bookings },
    }),
  });
  await pressButton(/^Stop 2, Berhampore/);
  await pressButton('Remove stop');
  await pressButton('Save route');

  expect(await screen.findByText(/Meera Nair/)).toBeOnTheScreen();

  await pressButton('Save route');
  await waitForBodies(fakeApi, UPDATE, 2);
});

test('mounts only the visible rows of 200 stops, and adds no more', async () => {
  const stops = Array.from({ length: 200 }, (_, index) => ({
    name: `Halt ${index}`,
    offset_min: index,
  }));
  await renderSavedRoute(buildRoute({ stops: buildStops(stops) }));

  expect((await screen.findAllByLabelText(/^Stop \d+,/)).length).toBeLessThan(40);
  expect(getButton('Add stop')).toBeDisabled();
});
