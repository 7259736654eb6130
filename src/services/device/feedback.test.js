import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { createFeedback } from './feedback';

jest.mock('expo-audio', () =>
  require('../../../test/support/jest/nativeModules').createAudioMock(),
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

function setUpFeedback() {
  jest.clearAllMocks();
  const feedback = createFeedback();
  const [validPlayer, rejectedPlayer] = createAudioPlayer.mock.results.map(({ value }) => value);
  return { feedback, validPlayer, rejectedPlayer };
}

test('valid and rejected scans have their own sound and haptic', async () => {
  const { feedback, validPlayer, rejectedPlayer } = setUpFeedback();

  await feedback.playValid();
  expect(rejectedPlayer.play).not.toHaveBeenCalled();
  await feedback.playRejected();

  expect(validPlayer.play).toHaveBeenCalledTimes(1);
  expect(rejectedPlayer.play).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});

test('each scan plays its sound from the start', async () => {
  const { feedback, validPlayer } = setUpFeedback();

  await feedback.playValid();
  await feedback.playValid();

  expect(validPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});

test('sounds play in silent mode, beside other audio', () => {
  setUpFeedback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('the sound plays on a device without haptics', async () => {
  const { feedback, validPlayer } = setUpFeedback();
  Haptics.notificationAsync.mockRejectedValueOnce(new Error('Haptics are unavailable.'));

  await feedback.playValid();

  expect(validPlayer.play).toHaveBeenCalledTimes(1);
});
