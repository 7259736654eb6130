import { screen } from '@testing-library/react-native';

import { createErrorResponse, failConnection } from '../../../test/support/jest/fakeApi';
import { buildAccount, buildPage, buildSession } from '../../../test/support/jest/records';
import { renderApp } from '../../../test/support/jest/render';
import { fillFields, findButton, pressButton } from '../../../test/support/jest/steps';

function createRefusal(status) {
  const details = { account: buildAccount({ status }), approval_token: 'approval' };
  return createErrorResponse(403, `account_${status}`, { details });
}

async function openAwaitingApproval(approvalResponder) {
  const rendered = await renderApp({
    account: null,
    routes: {
      'POST /auth/login': createRefusal('pending'),
      'POST /auth/approval': approvalResponder,
      'GET /trips': buildPage(),
    },
  });
  await screen.findByLabelText('Email');
  fillFields({ Email: 'arjun@example.com', Password: 'secret phrase' });
  await pressButton('Sign in');
  await screen.findByText('Awaiting approval');
  return rendered;
}

test('loads no trips while the account is pending', async () => {
  const { fakeApi } = await openAwaitingApproval(createRefusal('pending'));

  await pressButton('Refresh');

  expect(await screen.findByText(/Status checked at/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /trips')).toEqual([]);
});

test.each([
  ['an approval', buildSession(), 'No trips assigned yet'],
  ['a rejection', createRefusal('rejected'), 'Rejected'],
  ['a connection failure', failConnection, /cannot reach the server/],
])('Refresh shows %s', async (_description, responder, expectedText) => {
  await openAwaitingApproval(responder);

  await pressButton('Refresh');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('returns to Sign in for another account', async () => {
  await openAwaitingApproval(createRefusal('pending'));

  await pressButton('Use another account');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});
