import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

export function SectionLabel({ label, detail, style }) {
  return (
    <Row wrap gap="xs" justify="space-between" style={style}>
      <AppText role="heading" variant="label" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, maxWidth: '100%' },
  detail: { flexShrink: 0 },
});
