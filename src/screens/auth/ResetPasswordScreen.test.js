import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, failConnection } from '../../../test/support/jest/fakeApi';
import { renderScreen } from '../../../test/support/jest/render';
import { fillFields, pressButton } from '../../../test/support/jest/steps';
import { getErrorMessage } from '../../utils/errorMessages';
import ResetPasswordScreen from './ResetPasswordScreen';

const EMAIL = 'arjun@example.com';
const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';

const renderReset = (routes) =>
  renderScreen(ResetPasswordScreen, { account: null, params: { email: EMAIL }, routes });

async function submitCode(code) {
  fillFields({ Code: code, 'New password': 'a new phrase' });
  await pressButton('Set new password');
}

test('refuses a code that is not 6 digits', async () => {
  const { fakeApi } = await renderReset();

  await submitCode('12345');

  expect(await screen.findByText('Enter the 6 digits from the email')).toBeOnTheScreen();
  expect(fakeApi.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

test('shows that the code is wrong', async () => {
  const code = 'invalid_reset_code';
  await renderReset({
    [CONFIRM_ROUTE]: createErrorResponse(422, code, { errors: { code: [code] } }),
  });

  await submitCode('123456');

  expect(await screen.findByText(getErrorMessage({ code }))).toBeOnTheScreen();
});

test('returns to the first screen when the sign-in after a reset fails', async () => {
  const { getCurrentRoute } = await renderReset({
    [CONFIRM_ROUTE]: () => undefined,
    'POST /auth/login': failConnection,
  });

  await submitCode('123456');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

test('sends a new code', async () => {
  const { fakeApi } = await renderReset({ 'POST /auth/password-reset': () => undefined });

  await pressButton('Send a new code');

  await screen.findByText('Check your email for a new code');
  expect(fakeApi.getRequests('POST /auth/password-reset')[0].body).toEqual({ email: EMAIL });
});
