import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, failConnection } from '../../../test/support/jest/fakeApi';
import { buildAccount, buildPage, buildSession } from '../../../test/support/jest/records';
import { renderApp } from '../../../test/support/jest/render';
import { fillFields, pressButton } from '../../../test/support/jest/steps';
import { Button } from '../../components/Button';

const LOGIN_ROUTE = 'POST /auth/login';

async function signIn(loginResponder) {
  const rendered = await renderApp({
    account: null,
    routes: { [LOGIN_ROUTE]: loginResponder, 'GET /trips': buildPage() },
  });
  await screen.findByLabelText('Email');
  fillFields({ Email: ' arjun@example.com ', Password: ' secret phrase ' });
  await pressButton('Sign in');
  return rendered;
}

test('takes an approved captain to My trips', async () => {
  await signIn(buildSession());

  expect(await screen.findByText('No trips assigned yet')).toBeOnTheScreen();
});

test('trims the email and leaves the password as typed', async () => {
  const { fakeApi } = await signIn(createErrorResponse(401, 'invalid_credentials'));

  await screen.findByText('Email or password incorrect');
  expect(fakeApi.getRequests(LOGIN_ROUTE)[0].body).toEqual({
    email: 'arjun@example.com',
    password: ' secret phrase ',
  });
});

test('keeps the input when the server cannot be reached', async () => {
  await signIn(failConnection);

  expect(await screen.findByText(/cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(' secret phrase ');
});

test.each([
  ['pending', 'Awaiting approval'],
  ['rejected', 'Rejected'],
])('shows the status of a %s account', async (status, expectedText) => {
  const details = { account: buildAccount({ status }), approval_token: 'approval' };
  await signIn(createErrorResponse(403, `account_${status}`, { details }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('names the empty fields without calling the server', async () => {
  const { fakeApi } = await renderApp({ account: null });

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(fakeApi.getRequests(LOGIN_ROUTE)).toEqual([]);
});

test('says why a suspended account was signed out', async () => {
  await renderApp({ routes: { 'GET /trips': createErrorResponse(401, 'account_suspended') } });

  expect(await screen.findByText(/account was suspended/)).toBeOnTheScreen();
});

test('signs in with the credentials that an accessory selects', async () => {
  const credentials = { email: 'priya@example.com', password: 'another phrase' };
  const SignInAccessory = ({ onSelect }) => (
    <Button label="Priya" onPress={() => onSelect(credentials)} />
  );
  const { fakeApi } = await renderApp({ account: null, services: { SignInAccessory } });

  await pressButton('Priya');

  await waitFor(() => expect(fakeApi.getRequests(LOGIN_ROUTE)[0]?.body).toEqual(credentials));
});
