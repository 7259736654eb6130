import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderComponent } from '../../test/support/jest/render';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

function pressBackButton() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

test('the back button dismisses a sheet', async () => {
  const onDismiss = jest.fn();
  await renderComponent(<Sheet title="Seat 3" onDismiss={onDismiss} />);

  pressBackButton();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('the back button cancels a dialog and leaves the sheet under it open', async () => {
  const onDismiss = jest.fn();
  const onCancel = jest.fn();
  await renderComponent(
    <>
      <Sheet title="Seat 3" onDismiss={onDismiss} />
      <ConfirmDialog title="Undo boarding?" confirmLabel="Undo" onCancel={onCancel} />
    </>,
  );

  pressBackButton();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await renderComponent(
    <>
      <AppText>Passenger list</AppText>
      <Sheet title="Seat 3" onDismiss={jest.fn()} />
    </>,
  );

  expect(screen.queryByText('Passenger list')).toBeNull();
});
