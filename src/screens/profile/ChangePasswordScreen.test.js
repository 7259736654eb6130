import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import { buildSession } from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import { fillFields, pressButton } from '../../../test/support/jest/steps';
import { getErrorMessage } from '../../utils/errorMessages';
import ChangePasswordScreen from './ChangePasswordScreen';

const PASSWORD_ROUTE = 'POST /me/password';

async function changePassword(responder) {
  const rendered = await renderScreen(ChangePasswordScreen, {
    routes: { [PASSWORD_ROUTE]: responder },
  });
  fillFields({ 'Current password': 'the old phrase', 'New password': 'the new phrase' });
  await pressButton('Save password');
  return rendered;
}

test('changes the password and goes back', async () => {
  const { fakeApi, getCurrentRoute } = await changePassword(buildSession());

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests(PASSWORD_ROUTE)[0].body).toEqual({
    current_password: 'the old phrase',
    new_password: 'the new phrase',
  });
});

test('keeps the new password when the current one is wrong', async () => {
  const code = 'incorrect_password';
  await changePassword(createErrorResponse(422, code, { errors: { current_password: [code] } }));

  expect(await screen.findByText(getErrorMessage({ code }))).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('the new phrase');
});
