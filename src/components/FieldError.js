import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap={6} align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
