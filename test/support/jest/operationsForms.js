// Steps that the tests of the operations screens share.
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from './records';
import { renderScreen } from './render';
import { pressButton } from './steps';

export const renderAsOperator = (Screen, options) =>
  renderScreen(Screen, { account: buildAccount({ role: 'operator' }), ...options });

export const renderAsAgent = (Screen, options) =>
  renderScreen(Screen, { account: buildAccount({ role: 'agent' }), ...options });

/** Presses a control that is not a button, such as a tab, a radio or a checkbox. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pickOption(label, optionName) {
  await pressButton(new RegExp(`^${label}:`));
  await pressControl('radio', new RegExp(`^${optionName}`));
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date));
}

/** Resolves to the body of each request to `route`, once there are `count` of them. */
export async function waitForBodies(fakeApi, route, count = 1) {
  await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(count));
  return fakeApi.getRequests(route).map((request) => request.body);
}
