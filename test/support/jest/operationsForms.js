// Steps that the tests of the operations screens share.
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { failConnection } from './fakeApi';
import { buildAccount } from './records';
import { renderScreen } from './render';

export const renderAsOperator = (Screen, options) =>
  renderScreen(Screen, { account: buildAccount({ role: 'operator' }), ...options });

export const renderAsAgent = (Screen, options) =>
  renderScreen(Screen, { account: buildAccount({ role: 'agent' }), ...options });

export const getButton = (name) => screen.getByRole('button', { name });

export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pickOption(label, optionName) {
  await press(new RegExp(`^${label}:`));
  await press(new RegExp(`^${optionName}`), 'radio');
}

export async function pickDate(label, date) {
  await press(new RegExp(`^${label}:`));
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date));
}

/** Resolves to the body of each request to `route`, once there are `count` of them. */
export async function waitForBodies(fakeApi, route, count = 1) {
  await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(count));
  return fakeApi.getRequests(route).map((request) => request.body);
}

export async function goOffline({ fakeApi, services }) {
  fakeApi.setRoute('GET /.*', failConnection);
  await act(async () => services.network.setConnected(false));
}
