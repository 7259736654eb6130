import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import { renderScreen } from '../../../test/support/jest/render';
import { fillFields, pressButton } from '../../../test/support/jest/steps';
import { getErrorMessage } from '../../utils/errorMessages';
import DeleteAccountScreen from './DeleteAccountScreen';

async function requestDeletion(responder = () => undefined) {
  const rendered = await renderScreen(DeleteAccountScreen, { routes: { 'DELETE /me': responder } });
  fillFields({ Password: 'secret phrase' });
  await pressButton('Delete my account');
  return rendered;
}

test('deletes the account after a confirmation', async () => {
  const { fakeApi } = await requestDeletion();

  await pressButton('Delete for good');

  await screen.findByText('Your account was deleted');
  expect(fakeApi.getRequests('DELETE /me')[0].body).toEqual({ password: 'secret phrase' });
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const { fakeApi } = await requestDeletion();

  await pressButton('Cancel');

  expect(fakeApi.getRequests('DELETE /me')).toEqual([]);
});

test('says why the server refuses', async () => {
  const code = 'captain_has_running_trip';
  await requestDeletion(createErrorResponse(422, code));

  await pressButton('Delete for good');

  expect(await screen.findByText(getErrorMessage({ code }))).toBeOnTheScreen();
});
