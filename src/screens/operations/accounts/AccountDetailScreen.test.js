import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import { renderAsAgent, renderAsOperator } from '../../../../test/support/jest/operationsForms';
import { buildAccount, buildPage } from '../../../../test/support/jest/records';
import { pressButton } from '../../../../test/support/jest/steps';
import AccountDetailScreen from './AccountDetailScreen';

const UPDATE = 'PATCH /accounts/:accountId';

function buildOptions(status) {
  let account = buildAccount({ status });
  return {
    params: { account },
    routes: {
      'GET /notices': buildPage(),
      'GET /accounts/:accountId': () => account,
      [UPDATE]: ({ body }) => (account = { ...account, ...body }),
    },
  };
}

test.each([
  ['pending', 'Approve', 'Approved'],
  ['pending', 'Reject', 'Rejected'],
  ['rejected', 'Approve', 'Approved'],
  ['approved', 'Suspend', 'Suspended'],
  ['suspended', 'Reinstate', 'Approved'],
])('an agent changes a %s account with %s', async (status, action, expectedLabel) => {
  await renderAsAgent(AccountDetailScreen, buildOptions(status));
  await pressButton(action);
  await screen.findByText(`${action} Arjun Das?`);
  await pressButton(action);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('shows the refusal of a status change', async () => {
  const { fakeApi } = await renderAsAgent(AccountDetailScreen, buildOptions('approved'));
  fakeApi.setRoute(UPDATE, createErrorResponse(403, 'forbidden'));
  await pressButton('Suspend');
  await pressButton('Suspend');

  expect(await screen.findByText(/not allowed/)).toBeOnTheScreen();
});

test('tells an operator who approves a pending account', async () => {
  await renderAsOperator(AccountDetailScreen, buildOptions('pending'));

  expect(await screen.findByText(/support approves new accounts/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('opens an instruction to an approved captain', async () => {
  const options = buildOptions('approved');
  const { getCurrentRoute } = await renderAsOperator(AccountDetailScreen, options);
  await pressButton('Send instruction');

  expect(getCurrentRoute()).toMatchObject({
    name: 'SendInstruction',
    params: { captainId: options.params.account.id, captainName: 'Arjun Das' },
  });
});
