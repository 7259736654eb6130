import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import rejectedSound from '../../../assets/sounds/scan-rejected.wav';
import validSound from '../../../assets/sounds/scan-valid.wav';

function createSignal(sound, hapticType) {
  // Reactivating the iOS audio session for each scan would delay the sound.
  const player = createAudioPlayer(sound, { keepAudioSessionActive: true });

  async function playSound() {
    // A player stays at the end of the sound that it last played.
    await player.seekTo(0);
    player.play();
  }

  // The result card is the record of a scan, so a busy speaker or a missing motor is no error.
  return () => Promise.allSettled([Haptics.notificationAsync(hapticType), playSound()]);
}

/** Sounds play in silent mode too, and leave navigation prompts and music running. */
export function createFeedback() {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch((error) =>
    console.warn('setAudioModeAsync failed; scan sounds may follow the silent switch.', error),
  );
  return {
    playValid: createSignal(validSound, Haptics.NotificationFeedbackType.Success),
    playRejected: createSignal(rejectedSound, Haptics.NotificationFeedbackType.Error),
  };
}
