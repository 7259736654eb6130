import { expect, test } from '../support/e2e';
import { LONG_NAME } from '../support/e2e/operationsData';
import {
  fillFields,
  getButton,
  openTab,
  openTrip,
  pressAndCapture,
  pressButton,
  returnToList,
} from '../support/e2e/steps';

test('Sign in and Register', async ({ company, openApp }) => {
  const device = await openApp(null);
  await expect(getButton(device, 'Sign in')).toBeVisible();
  await device.capture('sign-in');
  await pressAndCapture(device, 'Sign in', 'Enter your email', 'sign-in-field-errors');
  await fillFields(device, { Email: company.captain.email, Password: 'not the password' });
  await pressAndCapture(device, 'Sign in', 'Email or password incorrect', 'sign-in-refused');
  await device.goOffline();
  await pressAndCapture(device, 'Sign in', 'cannot reach the server', 'sign-in-offline');
  await device.goOnline();

  await pressAndCapture(device, 'Create account', 'Company code', 'register');
  await pressAndCapture(device, 'Create account', 'Enter your name', 'register-field-errors');
  await fillFields(device, { Name: LONG_NAME });
  await pressAndCapture(device, 'Back', 'Discard changes?', 'register-discard');
});

test('Forgot and Reset password', async ({ company, openApp }) => {
  const device = await openApp(null);
  await pressAndCapture(device, 'Forgot password?', 'We will send you a code', 'forgot-password');
  await fillFields(device, { Email: company.captain.email });
  await pressAndCapture(device, 'Send code', 'a code is on its way', 'reset-password');
  await pressAndCapture(device, 'Set new password', 'Enter the 6 digits', 'reset-password-errors');
});

test('Awaiting approval', async ({ company, openApp, seed }) => {
  const account = await company.createAccount({ name: LONG_NAME, status: 'pending' });
  const device = await openApp(account);
  await device.capture('awaiting-approval');
  await pressAndCapture(device, 'Refresh', 'Status checked at', 'awaiting-approval-checked');
  await (await seed.getAgent()).request('PATCH', `/accounts/${account.id}`, { status: 'rejected' });
  await pressAndCapture(device, 'Refresh', 'Rejected', 'awaiting-approval-rejected');
});

test('Profile of a captain', async ({ company, openApp, seed }) => {
  await company.createTrip();
  const device = await openApp(company.captain);
  const { page } = device;
  await openTab(device, 'Profile');
  await device.capture('profile');

  await openTab(device, 'My trips');
  await openTrip(device);
  await device.goOffline();
  await pressButton(device, 'Departed');
  await expect(getButton(device, 'In progress')).toBeVisible();
  await returnToList(device);
  await openTab(device, 'Profile');
  await pressAndCapture(device, 'Sign out', 'not uploaded yet', 'profile-sign-out-warning');
  await pressButton(device, 'Stay signed in');
  await pressAndCapture(
    device,
    'Delete account',
    'Anything still waiting',
    'delete-account-offline',
  );

  const agent = await seed.getAgent();
  await agent.request('PATCH', `/accounts/${company.captain.id}`, { status: 'suspended' });
  await device.goOnline();
  await expect(page.getByText('Your account was suspended')).toBeVisible();
  await device.capture('sign-in-suspended');
});

test('Profile of an operator', async ({ company, openApp }) => {
  const operator = await company.createAccount({ role: 'operator', name: LONG_NAME });
  const device = await openApp(operator);
  await openTab(device, 'Profile');
  await device.capture('profile-operator');

  await pressAndCapture(device, 'Change password', 'Current password', 'change-password');
  await pressAndCapture(device, 'Save password', 'Enter your password', 'change-password-errors');
  await returnToList(device);

  await pressAndCapture(device, 'Delete account', 'Kept for your company', 'delete-account');
  await fillFields(device, { Password: operator.password });
  await pressAndCapture(device, 'Delete my account', 'cannot be undone', 'delete-account-confirm');
});
