import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import {
  pickDate,
  pressControl,
  renderAsOperator,
} from '../../../../test/support/jest/operationsForms';
import { buildTrip } from '../../../../test/support/jest/records';
import { getButton, pressButton } from '../../../../test/support/jest/steps';
import RepeatTripScreen from './RepeatTripScreen';

const BATCH = 'POST /trips/batch';
const FRIDAY = new Date(2030, 4, 17, 21, 30);
const trip = buildTrip({ depart_at: FRIDAY.toISOString() });

function buildItem(day, overlaps = []) {
  return {
    depart_at: new Date(2030, 4, day, 21, 30),
    arrive_at: new Date(2030, 4, day + 1, 8, 15),
    overlaps,
  };
}

function renderRepeat(batchResponder) {
  return renderAsOperator(RepeatTripScreen, {
    params: { tripId: trip.id },
    routes: { 'GET /trips/:tripId': trip, [BATCH]: batchResponder },
  });
}

test('previews the dates, then creates what it previewed', async () => {
  const { fakeApi } = await renderRepeat(({ body }) => ({
    items: body.until === '2030-05-25' ? [buildItem(20), buildItem(24)] : [],
    created_count: body.dry_run ? 0 : 2,
  }));
  await pressControl('checkbox', 'Mon');
  await pickDate('Until', new Date(2030, 4, 25));

  expect(await screen.findByText('Mon 20 May')).toBeOnTheScreen();
  await pressButton('Create 2 trips');

  await screen.findByText('2 trips created');
  const creates = fakeApi.getRequests(BATCH).filter(({ body }) => !body.dry_run);
  expect(creates).toHaveLength(1);
  expect(creates[0].body).toMatchObject({
    weekdays: [5, 1],
    until: '2030-05-25',
    time_zone: 'UTC',
  });
});

test('marks a date on which the captain has another trip', async () => {
  const overlap = {
    resource: 'captain',
    trip_id: 'other',
    route_name: 'Kolkata – Puri',
    depart_at: new Date(2030, 4, 24, 22, 45),
  };
  await renderRepeat({ items: [buildItem(24, [overlap])], created_count: 0 });

  expect(
    await screen.findByText('The captain is on Kolkata – Puri, Fri 24 May, 22:45.'),
  ).toBeOnTheScreen();
});

test('needs at least one weekday', async () => {
  await renderRepeat({ items: [], created_count: 0 });
  await pressControl('checkbox', 'Fri');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(getButton('Create trips')).toBeDisabled();
});

test('offers Retry when the preview fails', async () => {
  const { fakeApi } = await renderRepeat(createErrorResponse(500, 'internal_error'));
  await screen.findByText('Could not load this');

  fakeApi.setRoute(BATCH, { items: [buildItem(24)], created_count: 0 });
  await pressButton('Retry');

  expect(await screen.findByText('Fri 24 May')).toBeOnTheScreen();
});
