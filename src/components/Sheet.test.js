import { screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { renderComponent } from '../../test/support/jest/render';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const INPUT_TOP = 300;

afterEach(() => jest.restoreAllMocks());

test('the focused field scrolls into view once the keyboard has shortened the sheet', async () => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  await renderComponent(
    <Sheet title="New stop">
      <TextField label="Latitude" />
    </Sheet>,
  );
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent, onSuccess) => onSuccess(0, INPUT_TOP, 200, 56),
  });

  const [, handleKeyboardShow] = addListener.mock.calls.findLast(
    ([name]) => name === 'keyboardDidShow',
  );
  handleKeyboardShow();

  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(y).toBeGreaterThan(INPUT_TOP - 56);
  expect(y).toBeLessThanOrEqual(INPUT_TOP);
});

test('a sheet is a native view, which receives the escape gesture of VoiceOver', async () => {
  await renderComponent(<Sheet title="New stop" onDismiss={jest.fn()} />);
  expect(screen.getByLabelText('New stop')).toHaveProp('collapsable', false);
});
