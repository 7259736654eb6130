import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import {
  fillField,
  renderAsAgent,
  renderAsOperator,
  waitForBodies,
} from '../../../test/support/jest/operationsForms';
import { buildBus } from '../../../test/support/jest/records';
import { getButton, goOffline, pressButton } from '../../../test/support/jest/steps';
import BusEditorScreen from './BusEditorScreen';

const bus = buildBus();
const echoBus = ({ body }) => buildBus(body);

const renderNewBus = (createResponder = echoBus) =>
  renderAsOperator(BusEditorScreen, { routes: { 'POST /buses': createResponder } });

const renderSavedBus = (routes) =>
  renderAsOperator(BusEditorScreen, {
    params: { busId: bus.id },
    routes: { 'GET /buses/:busId': bus, ...routes },
  });

async function fillBus(seats = '40') {
  await fillField('Plate', 'WB 19 K 4821');
  await fillField('Model', 'Volvo 9600');
  await fillField('Seats', seats);
}

test('creates one bus when Save is tapped twice', async () => {
  const { fakeApi, getCurrentRoute } = await renderNewBus();
  await fillBus();

  const saveButton = getButton('Save bus');
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(await waitForBodies(fakeApi, 'POST /buses')).toEqual([
    { id: expect.any(String), plate: 'WB 19 K 4821', model: 'Volvo 9600', seats: 40 },
  ]);
});

test('creates the bus in the company that an agent picked', async () => {
  const { fakeApi } = await renderAsAgent(BusEditorScreen, {
    params: { companyId: 'company-2' },
    routes: { 'POST /buses': echoBus },
  });
  await fillBus();
  await pressButton('Save bus');

  const [body] = await waitForBodies(fakeApi, 'POST /buses');
  expect(body.company_id).toBe('company-2');
});

test.each(['0', '91', '4.5', 'many', ''])('refuses %j as a seat count', async (seats) => {
  const { fakeApi } = await renderNewBus();
  await fillBus(seats);
  await pressButton('Save bus');

  expect(await screen.findByText('Enter a whole number from 1 to 90')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /buses')).toEqual([]);
});

test('shows a server error on its field and keeps the input', async () => {
  await renderNewBus(createErrorResponse(422, 'plate_taken', { errors: { plate: ['Taken.'] } }));
  await fillBus();
  await pressButton('Save bus');

  expect(await screen.findByText(/already.*plate|plate.*already/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Volvo 9600');
});

test('applies an edit made after a create whose answer was lost', async () => {
  const { fakeApi } = await renderNewBus(createErrorResponse(504, 'internal_error'));
  await fillBus('40');
  await pressButton('Save bus');
  const [firstBody] = await waitForBodies(fakeApi, 'POST /buses');

  fakeApi.setRoute('POST /buses', buildBus(firstBody));
  fakeApi.setRoute('PATCH /buses/:busId', echoBus);
  await fillField('Seats', '45');
  await pressButton('Save bus');

  const [update] = await waitForBodies(fakeApi, `PATCH /buses/${firstBody.id}`);
  expect(update.seats).toBe(45);
  expect(fakeApi.getRequests('POST /buses')[1].body.id).toBe(firstBody.id);
});

test('stays editable offline, with Save disabled and the reason', async () => {
  goOffline(await renderNewBus());
  await fillBus();

  expect(await screen.findByText('You are offline. Reconnect to save.')).toBeOnTheScreen();
  expect(getButton('Save bus')).toBeDisabled();
  expect(screen.getByLabelText('Seats')).toHaveDisplayValue('40');
});

test('asks before discarding the input', async () => {
  const { getCurrentRoute } = await renderNewBus();
  await fillBus();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Seats')).toHaveDisplayValue('40');

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});

test('offers Retry when the bus does not load', async () => {
  const { fakeApi } = await renderSavedBus({
    'GET /buses/:busId': createErrorResponse(500, 'internal_error'),
  });
  await screen.findByText('Could not load this');

  fakeApi.setRoute('GET /buses/:busId', bus);
  await pressButton('Retry');

  expect(await screen.findByLabelText('Plate')).toHaveDisplayValue(bus.plate);
});

test('says why a bus in use cannot be deleted', async () => {
  const { getCurrentRoute } = await renderSavedBus({
    'DELETE /buses/:busId': createErrorResponse(422, 'bus_in_use', { details: { trip_count: 2 } }),
  });
  await pressButton('Delete bus');
  await pressButton('Delete bus');

  expect(await screen.findByText(/2 .*trips/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).not.toBe('Previous');
});
