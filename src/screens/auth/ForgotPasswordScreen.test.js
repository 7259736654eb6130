import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import { renderScreen } from '../../../test/support/jest/render';
import { pressButton } from '../../../test/support/jest/steps';
import ForgotPasswordScreen from './ForgotPasswordScreen';

async function requestCode(responder) {
  const rendered = await renderScreen(ForgotPasswordScreen, {
    account: null,
    params: { email: 'arjun@example.com ' },
    routes: { 'POST /auth/password-reset': responder },
  });
  await pressButton('Send code');
  return rendered;
}

test('opens Reset password for the email that was typed on Sign in', async () => {
  const { getCurrentRoute } = await requestCode(() => undefined);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'ResetPassword',
      params: { email: 'arjun@example.com' },
    }),
  );
});

test('shows a refusal', async () => {
  await requestCode(createErrorResponse(429, 'rate_limited'));

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});
