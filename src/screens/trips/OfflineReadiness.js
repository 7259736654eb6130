import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatTimeOrDateTime } from '../../utils/time';

/** Shown once the trip's passenger list is stored on the device, at `savedAt`. */
export function OfflineReadiness({ savedAt, now, justify = 'center' }) {
  if (!savedAt) return null;
  return (
    <Row gap={6} justify={justify}>
      <Icon name="cloud-done-outline" size={16} color="success" />
      <AppText variant="caption" style={styles.text}>
        {`Ready offline · saved ${formatTimeOrDateTime(savedAt, now)}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
