import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { failConnection } from './fakeApi';

export const getButton = (name) => screen.getByRole('button', { name });
export const findButton = (name) => screen.findByRole('button', { name });
export const pressButton = async (name) => userEvent.press(await findButton(name));

/** Types each value of `{label: text}` into its field. */
export function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Takes the result of a render and makes every request fail, as in airplane mode. */
export function goOffline({ fakeApi, services }) {
  fakeApi.setRoute('.*', failConnection);
  act(() => services.network.setConnected(false));
}
