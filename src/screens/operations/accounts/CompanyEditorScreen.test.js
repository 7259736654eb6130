import { screen } from '@testing-library/react-native';

import { fillField, renderAsAgent } from '../../../../test/support/jest/operationsForms';
import { pressButton } from '../../../../test/support/jest/steps';
import CompanyEditorScreen from './CompanyEditorScreen';

async function submitCompany(code) {
  const rendered = await renderAsAgent(CompanyEditorScreen, {
    routes: { 'POST /companies': ({ body }) => ({ ...body, code: body.code.toUpperCase() }) },
  });
  await fillField('Company name', 'Hill Line');
  await fillField('Company code', code);
  await pressButton('Create company');
  return rendered;
}

test('offers to share the code of the new company', async () => {
  const { services } = await submitCompany('hill-1');
  await pressButton('Share company code');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('HILL-1'));
});

test('refuses a code with a space', async () => {
  const { fakeApi } = await submitCompany('hill line');

  expect(await screen.findByText('Use 3 to 20 letters, digits or hyphens')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /companies')).toEqual([]);
});
