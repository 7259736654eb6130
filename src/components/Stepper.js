import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export function Stepper({ label, value, min = 1, max, onChange }) {
  function changeValue(newValue) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${newValue}`);
  }

  return (
    <Row gap="xs">
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        variant="tile"
        color="textPrimary"
        icon="remove"
        label={`Fewer ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="title" align="center" isTabular style={styles.value}>
        {value}
      </AppText>
      <IconButton
        variant="tile"
        color="textPrimary"
        icon="add"
        label={`More ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: 44 },
});
