import { act, render } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

const NativeDateDialog = TurboModuleRegistry.get('RNCDatePicker');
const NativeTimeDialog = TurboModuleRegistry.get('RNCTimePicker');

const VALUE = new Date(2030, 4, 17, 21, 30);
const PICKED_DAY = new Date(2030, 4, 20, 21, 30);
const PICKED_TIME = new Date(2030, 4, 20, 6, 45);

let closeDialog;

const pickInDialog = (action, date) =>
  act(async () => closeDialog({ action, timestamp: date.getTime() }));
const cancelDialog = () => act(async () => closeDialog({ action: 'dismissedAction' }));

function renderPicker(overrides) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const props = { value: VALUE, mode: 'datetime', title: 'Departure', ...handlers, ...overrides };
  return { props, ...handlers, ...render(<DateTimePicker {...props} />) };
}

beforeEach(() => {
  for (const dialog of [NativeDateDialog, NativeTimeDialog]) {
    dialog.dismiss.mockClear();
    dialog.open
      .mockReset()
      .mockImplementation(() => new Promise((resolve) => (closeDialog = resolve)));
  }
});

test('asks for the date, then for the time on that date', async () => {
  const { onConfirm } = renderPicker();
  expect(NativeTimeDialog.open).not.toHaveBeenCalled();

  await pickInDialog('dateSetAction', PICKED_DAY);
  expect(NativeTimeDialog.open).toHaveBeenCalledWith(
    expect.objectContaining({ value: PICKED_DAY.getTime(), is24Hour: false }),
  );
  await pickInDialog('timeSetAction', PICKED_TIME);

  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('cancelling the date dialog keeps the value', async () => {
  const { onConfirm, onCancel } = renderPicker();

  await cancelDialog();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
  expect(NativeTimeDialog.open).not.toHaveBeenCalled();
});

test('cancelling the time dialog also discards the picked date', async () => {
  const { onConfirm, onCancel } = renderPicker();

  await pickInDialog('dateSetAction', PICKED_DAY);
  await cancelDialog();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('date mode shows one dialog, within the limits', async () => {
  const { onConfirm } = renderPicker({ mode: 'date', minimumDate: VALUE });

  await pickInDialog('dateSetAction', PICKED_DAY);

  expect(NativeDateDialog.open.mock.calls[0][0].minimumDate).toBe(VALUE.getTime());
  expect(onConfirm.mock.calls).toEqual([[PICKED_DAY]]);
});

test('a new render leaves the open dialog alone and uses the new handler', async () => {
  const { props, rerender } = renderPicker({ mode: 'date' });
  const onConfirm = jest.fn();

  rerender(<DateTimePicker {...props} value={new Date()} onConfirm={onConfirm} />);
  await pickInDialog('dateSetAction', PICKED_DAY);

  expect(NativeDateDialog.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(PICKED_DAY);
});

test('unmounting closes the open dialog without a callback', async () => {
  const { onCancel, unmount } = renderPicker();

  unmount();
  await cancelDialog();

  expect(NativeDateDialog.dismiss).toHaveBeenCalledTimes(1);
  expect(onCancel).not.toHaveBeenCalled();
});
