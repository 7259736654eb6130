import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '../../../components/IconButton';
import { colors, spacing } from '../../../styles/tokens';
import { createRepeatFilter } from './repeatFilter';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const VIEWFINDER_CORNERS =
  'M2 24V14A12 12 0 0 1 14 2H24M76 2H86A12 12 0 0 1 98 14V24' +
  'M98 76V86A12 12 0 0 1 86 98H76M24 98H14A12 12 0 0 1 2 86V76';

/** Calls `onScan(value)` once each time a QR code enters the frame. */
export function QrCamera({ isTorchOn, onTorchChange, onScan, onError }) {
  const [isNewPresentation] = useState(createRepeatFilter);

  function handleFrame({ data }) {
    if (isNewPresentation(data, performance.now())) onScan(data);
  }

  // CameraView takes no children, so the overlays are its siblings.
  return (
    <>
      <CameraView
        testID="camera"
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleFrame}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View
        accessible
        role="img"
        aria-label="Camera. Point it at a QR code."
        style={styles.overlay}
      >
        <View style={styles.viewfinder}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={VIEWFINDER_CORNERS}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        variant={isTorchOn ? 'accentRound' : 'round'}
        color={isTorchOn ? 'onAccent' : 'textPrimary'}
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label="Torch"
        onPress={() => onTorchChange(!isTorchOn)}
        style={styles.torch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewfinder: { width: '58%', height: '70%', maxWidth: 320 },
  torch: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
