import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './DateTimePicker';

const VALUE = new Date(2030, 4, 17, 21, 30);
const LATER_DATE = new Date(2030, 4, 20, 6, 45);

function renderPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DateTimePicker value={VALUE} mode="datetime" title="Departure" {...handlers} {...props} />,
  );
  return handlers;
}

function turnWheel(date) {
  const nativeEvent = { timestamp: date.getTime() };
  fireEvent(screen.getByTestId('date-time-wheel'), 'change', { nativeEvent });
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('reports the selection only when Done is pressed', () => {
  const { onConfirm } = renderPicker();

  turnWheel(LATER_DATE);
  expect(onConfirm).not.toHaveBeenCalled();
  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]);
});

test('Cancel keeps the value', () => {
  const { onConfirm, onCancel } = renderPicker();

  turnWheel(LATER_DATE);
  pressButton('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a value before the minimum is confirmed as the minimum that the wheel shows', () => {
  const { onConfirm } = renderPicker({ minimumDate: LATER_DATE });

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});
