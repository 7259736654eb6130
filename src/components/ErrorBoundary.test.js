import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { failConnection } from '../../test/support/jest/fakeApi';
import { renderComponent } from '../../test/support/jest/render';
import { useMessages } from '../hooks/useMessages';
import { AppText } from './AppText';
import { Button } from './Button';

function FaultyChat({ isInitiallyFaulty = false }) {
  const { messages, sendText } = useMessages('support_1');
  const [hasFault, setHasFault] = useState(isInitiallyFaulty);
  if (hasFault) throw new Error('Render failed');
  return (
    <>
      <AppText>Queued: {messages.length}</AppText>
      <Button label="Send" onPress={() => sendText('Help')} />
      <Button label="Fail" onPress={() => setHasFault(true)} />
    </>
  );
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test('the app reopens after a render error with its queue intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderComponent(<FaultyChat />, {
    routes: {
      'GET /conversations/:id/messages': failConnection,
      'POST /conversations/:id/messages': failConnection,
    },
  });
  await pressButton('Send');
  await screen.findByText('Queued: 1');

  await pressButton('Fail');
  await pressButton('Reopen Waybill');
  await act(async () => {});

  expect(screen.getByText('Queued: 1')).toBeOnTheScreen();
});

test('an error in the first render hides the splash screen that would cover the recovery', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const { services } = await renderComponent(<FaultyChat isInitiallyFaulty />);

  expect(services.splashScreen.hide).toHaveBeenCalled();
});
