import { screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import { buildAccount } from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import { fillFields, pressButton } from '../../../test/support/jest/steps';
import { getErrorMessage } from '../../utils/errorMessages';
import RegisterScreen from './RegisterScreen';

const REGISTER_ROUTE = 'POST /auth/register';
const REGISTRATION = { account: buildAccount({ status: 'pending' }), approval_token: 'approval' };

async function renderFilledForm(responder = REGISTRATION) {
  const rendered = await renderScreen(RegisterScreen, {
    account: null,
    routes: { [REGISTER_ROUTE]: responder },
  });
  fillFields({
    Name: 'Priya Sharma',
    Email: 'priya@example.com',
    Password: 'long enough',
    'Company code': 'EASTERN',
  });
  return rendered;
}

test('registers with the chosen role', async () => {
  const { fakeApi } = await renderFilledForm();

  await userEvent.press(screen.getByRole('radio', { name: 'Operator' }));
  await pressButton('Create account');

  expect(fakeApi.getRequests(REGISTER_ROUTE).map(({ body }) => body)).toEqual([
    {
      name: 'Priya Sharma',
      email: 'priya@example.com',
      password: 'long enough',
      role: 'operator',
      company_code: 'EASTERN',
    },
  ]);
});

test('refuses a password of 7 characters', async () => {
  const { fakeApi } = await renderFilledForm();

  fillFields({ Password: '1234567' });
  await pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(fakeApi.getRequests(REGISTER_ROUTE)).toEqual([]);
});

test('keeps the input when the company code is unknown', async () => {
  const code = 'unknown_company_code';
  await renderFilledForm(createErrorResponse(422, code, { errors: { company_code: [code] } }));

  await pressButton('Create account');

  expect(await screen.findByText(getErrorMessage({ code }))).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya Sharma');
});
