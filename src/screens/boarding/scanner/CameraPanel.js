import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CameraPrompt } from './CameraPrompt';
import { QrCamera } from './QrCamera';
import { useCameraAccess } from './useCameraAccess';

/** The camera, or the reason why there is none. */
export function CameraPanel({ onScan }) {
  const { state, isAppActive, requestPermission } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isInView = useIsFocused() && isAppActive;

  function renderContent() {
    if (state === 'loading') return null;
    if (state !== 'granted') return <CameraPrompt state={state} onRetry={requestPermission} />;
    if (hasFailed) return <CameraPrompt state="failed" onRetry={() => setHasFailed(false)} />;
    // CameraView's `active` prop is iOS-only; unmounting releases the camera on both platforms.
    if (!isInView) return null;
    return (
      <QrCamera
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
        onScan={onScan}
        onError={() => setHasFailed(true)}
      />
    );
  }

  // iOS has no key that closes the keyboard of the booking ID field, so a tap here does.
  return (
    <View onTouchEnd={Keyboard.dismiss} style={styles.panel}>
      {isInView && <KeepAwake />}
      {renderContent()}
    </View>
  );
}

function KeepAwake() {
  // Deactivation rejects on Android once the activity is gone, which needs no handling.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden' },
});
