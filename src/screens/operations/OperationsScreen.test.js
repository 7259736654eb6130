import { screen, waitFor, within } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import {
  fillField,
  pickOption,
  pressControl,
  renderAsAgent,
  renderAsOperator,
} from '../../../test/support/jest/operationsForms';
import {
  buildAccount,
  buildBooking,
  buildBus,
  buildCompany,
  buildPage,
  buildRoute,
  buildTrip,
} from '../../../test/support/jest/records';
import { pressButton } from '../../../test/support/jest/steps';
import OperationsScreen from './OperationsScreen';

const company = buildCompany();
const COMPANY_NAME_PATTERN = new RegExp(company.name);
const trip = buildTrip();
const unassignedTrip = buildTrip({
  route_name: 'Kolkata – Puri',
  captain_name: null,
  attention: ['no_captain'],
});
const dashboard = {
  trip_count: 2,
  running_count: 0,
  attention_count: 1,
  attention_trips: [unassignedTrip],
  has_buses: true,
  has_routes: true,
  has_trips: true,
};
const ROUTES = {
  'GET /dashboard': dashboard,
  'GET /trips': buildPage([trip, unassignedTrip]),
  'GET /buses': buildPage([buildBus()]),
  'GET /routes': buildPage([buildRoute()]),
  'GET /accounts': buildPage([buildAccount({ status: 'pending' })]),
  'GET /bookings': buildPage([{ ...buildBooking(trip), trip }]),
  'GET /companies': buildPage([company]),
};

const renderOperator = (routes) =>
  renderAsOperator(OperationsScreen, { routes: { ...ROUTES, ...routes } });
const renderAgent = (routes) =>
  renderAsAgent(OperationsScreen, { routes: { ...ROUTES, ...routes } });

function waitForQuery(fakeApi, route, expected) {
  return waitFor(() =>
    expect(fakeApi.getRequests(route).map(({ query }) => query)).toContainEqual(
      expect.objectContaining(expected),
    ),
  );
}

describe('an operator', () => {
  test('sees each trip once, those that need action first', async () => {
    await renderOperator();

    const cards = await screen.findAllByLabelText(/^Kolkata/);
    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveAccessibleName(/^Kolkata – Puri.*No captain/);
    expect(screen.getByLabelText('Need action: 1')).toBeOnTheScreen();
  });

  test('reaches tomorrow in one tap', async () => {
    const { fakeApi } = await renderOperator();
    await pressButton('Next day');

    const tomorrow = dayjs().add(1, 'day').startOf('day');
    await waitForQuery(fakeApi, 'GET /trips', {
      from: tomorrow.toISOString(),
      to: tomorrow.add(1, 'day').toISOString(),
    });
  });

  test('searches trips on the server', async () => {
    await renderOperator({ 'GET /trips': ({ query }) => buildPage(query.search ? [] : [trip]) });
    await pressButton('Search trips');
    await fillField('Route, plate or captain', 'Goa');

    expect(await screen.findByText('Nothing found for “Goa”')).toBeOnTheScreen();
  });

  test.each([
    [{ has_buses: false, has_routes: false }, 'Add a bus', 'BusEditor'],
    [{ has_routes: false }, 'Add a route', 'RouteEditor'],
    [{}, 'Schedule a trip', 'TripEditor'],
  ])('is guided from %j to the next step', async (flags, label, expectedScreen) => {
    const { getCurrentRoute } = await renderOperator({
      'GET /trips': buildPage(),
      'GET /dashboard': { ...dashboard, attention_trips: [], has_trips: false, ...flags },
    });
    await pressButton(label);

    expect(getCurrentRoute().name).toBe(expectedScreen);
  });

  test.each([
    ['Buses', /^WB 19 K 4821, Volvo 9600 · 40 seats/, 'BusEditor'],
    ['Routes', /^Kolkata – Siliguri, 3 stops · 10 h 45 min/, 'RouteEditor'],
    ['Captains', /^Arjun Das, Captain, Pending/, 'AccountDetail'],
    ['Bookings', /^Meera Nair/, 'Ticket'],
  ])('opens a record from %s', async (tab, name, expectedScreen) => {
    const { getCurrentRoute } = await renderOperator();
    await pressControl('tab', tab);
    await pressButton(name);

    expect(getCurrentRoute().name).toBe(expectedScreen);
  });

  test('loads the next page at the end of a list', async () => {
    await renderOperator({
      'GET /buses': ({ query }) =>
        query.cursor
          ? buildPage([buildBus({ plate: 'WB 99' })])
          : buildPage([buildBus()], { next_cursor: 'second' }),
    });
    await pressControl('tab', 'Buses');

    expect(await screen.findByText('WB 99')).toBeOnTheScreen();
  });

  test('is told when the trips load but those that need action do not', async () => {
    await renderOperator({ 'GET /dashboard': createErrorResponse(500, 'internal_error') });

    expect(await screen.findByText('This list is incomplete')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Kolkata/)).toHaveLength(2);
  });

  test('picks the trip of a new booking', async () => {
    const { getCurrentRoute } = await renderOperator();
    await pressButton('Create');
    await pressButton(/^New booking/);
    await pressControl('radio', /^Kolkata – Siliguri/);

    expect(getCurrentRoute()).toMatchObject({ name: 'BookingEditor', params: { tripId: trip.id } });
  });

  test('copies the company code', async () => {
    const { services } = await renderOperator();
    await pressControl('tab', 'Captains');
    await pressButton('Copy company code');

    expect(services.sharing.copyText).toHaveBeenCalledWith(company.code);
  });

  test('can retry when the trips do not load', async () => {
    const failure = createErrorResponse(500, 'internal_error');
    const { fakeApi } = await renderOperator({ 'GET /trips': failure, 'GET /dashboard': failure });
    await screen.findByText('Could not load this');

    Object.entries(ROUTES).forEach(([route, responder]) => fakeApi.setRoute(route, responder));
    await pressButton('Retry');

    expect(await screen.findByText('Needs action')).toBeOnTheScreen();
  });
});

describe('an agent', () => {
  test('is led to create the first company', async () => {
    const { getCurrentRoute } = await renderAgent({ 'GET /companies': buildPage() });
    await pressButton('Create a company');

    expect(getCurrentRoute().name).toBe('CompanyEditor');
  });

  test('picks a company before creating a bus', async () => {
    const { getCurrentRoute } = await renderAgent();
    await pressButton('Create');
    await pressButton(/^New bus/);
    await pressControl('radio', /^Eastern Star Travels/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'BusEditor',
      params: { companyId: company.id },
    });
  });

  test('filters by company', async () => {
    const { fakeApi } = await renderAgent();
    await pickOption('Company', company.name);

    await waitForQuery(fakeApi, 'GET /trips', { company_id: company.id });
    await waitForQuery(fakeApi, 'GET /dashboard', { company_id: company.id });
  });

  test.each([
    ['Trips', /^Kolkata – Siliguri/],
    ['Buses', /^WB/],
    ['Routes', /^Kolkata – Siliguri/],
    ['Bookings', /^Meera Nair/],
  ])('sees the company of each row under %s', async (tab, rowName) => {
    await renderAgent();
    await pressControl('tab', tab);

    const row = await screen.findByRole('button', { name: rowName });
    expect(await within(row).findByText(COMPANY_NAME_PATTERN)).toBeOnTheScreen();
  });

  test('sees the name of a company beyond the first page of companies', async () => {
    const firstPage = { items: [{ id: 'other', name: 'Coast Line' }], next_cursor: 'page-2' };
    await renderAgent({
      'GET /companies': ({ query }) => (query.cursor ? buildPage([company]) : firstPage),
    });
    await pressControl('tab', 'Buses');

    expect(await screen.findByText(COMPANY_NAME_PATTERN)).toBeOnTheScreen();
  });

  test('sees no company in the rows after filtering by one', async () => {
    await renderAgent();
    await pressControl('tab', 'Buses');
    await pickOption('Company', company.name);

    const row = await screen.findByRole('button', { name: /^WB/ });
    expect(row).not.toHaveTextContent(COMPANY_NAME_PATTERN);
  });

  test('reaches the pending accounts of every company in one tap', async () => {
    await renderAgent();
    await pressButton('1 to approve');

    expect(
      await screen.findByLabelText(/^Arjun Das, Captain, Eastern Star Travels/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Pending' })).toBeChecked();
  });
});
