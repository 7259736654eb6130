import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../styles/tokens';

const PROMPTS = {
  undecided: {
    icon: 'camera-outline',
    title: 'Scan tickets with the camera',
    message: 'Waybill uses it to read QR codes. You can also enter a booking ID below.',
    retryLabel: 'Allow camera',
  },
  denied: {
    icon: 'videocam-off-outline',
    title: 'Camera access is off',
    message: 'Waybill needs the camera to read QR codes. Allow it, or enter the booking ID below.',
    retryLabel: 'Allow camera',
    hasSettings: true,
  },
  blocked: {
    icon: 'videocam-off-outline',
    title: 'Camera access is off',
    message:
      'Waybill needs the camera to read QR codes. Turn it on in Settings, or enter the booking ID below.',
    hasSettings: true,
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'The camera did not start',
    message: 'Close other apps that use it and retry, or enter the booking ID below.',
    retryLabel: 'Retry',
  },
};

export function CameraPrompt({ state, onRetry }) {
  const { links } = useServices();
  const { retryLabel, hasSettings, ...text } = PROMPTS[state];

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState {...text} style={styles.prompt}>
        <Row wrap gap="sm" justify="center" style={styles.buttons}>
          {retryLabel && <Button label={retryLabel} onPress={() => onRetry()} />}
          {hasSettings && (
            <Button
              variant={retryLabel ? 'secondary' : 'primary'}
              icon="settings-outline"
              label="Settings"
              onPress={() => links.openSettings()}
            />
          )}
        </Row>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  prompt: { paddingVertical: spacing.lg },
  buttons: { marginTop: spacing.sm },
});
