import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { renderComponent } from '../../test/support/jest/render';
import { useConfirm } from '../hooks/useConfirm';
import { Button } from './Button';
import { Sheet } from './Sheet';

function PassengerActions() {
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open seat" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Seat 3" onDismiss={() => setIsOpen(false)}>
          <Button label="Undo" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' })} />
        </Sheet>
      )}
    </>
  );
}

async function openSheet() {
  const app = await renderComponent(<PassengerActions />);
  await userEvent.press(screen.getByRole('button', { name: 'Open seat' }));
  await screen.findByText('Seat 3');
  return app;
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the back button dismisses a sheet and stays on the screen', async () => {
  const { getCurrentRoute } = await openSheet();

  await pressBackButton();

  expect(screen.queryByText('Seat 3')).toBeNull();
  expect(getCurrentRoute().name).toBe('UnderTest');
});

test('the back button cancels a dialog and leaves the sheet under it open', async () => {
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await screen.findByText('Sure?');

  await pressBackButton();

  expect(screen.queryByText('Sure?')).toBeNull();
  expect(screen.getByText('Seat 3')).toBeOnTheScreen();
});

test('a screen reader cannot reach the sheet behind a dialog', async () => {
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await screen.findByText('Sure?');

  expect(screen.queryByText('Seat 3')).toBeNull();
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await openSheet();
  expect(screen.queryByRole('button', { name: 'Open seat' })).toBeNull();
});
