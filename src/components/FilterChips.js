import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Row';

/**
 * One choice of `options` ({value, label, icon?}), or several when `value` is an array.
 * The row scrolls sideways through the parent's 16-point gutters; `wrap` wraps it instead.
 */
export function FilterChips({ options, value, onChange, label, wrap = false }) {
  const isMultiple = Array.isArray(value);
  const groupProps = { role: isMultiple ? 'group' : 'radiogroup', 'aria-label': label };

  function toggleOption(optionValue) {
    const otherValues = value.filter((selectedValue) => selectedValue !== optionValue);
    onChange(value.includes(optionValue) ? otherValues : [...otherValues, optionValue]);
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      option={option}
      role={isMultiple ? 'checkbox' : 'radio'}
      isSelected={isMultiple ? value.includes(option.value) : option.value === value}
      onPress={() => (isMultiple ? toggleOption(option.value) : onChange(option.value))}
    />
  ));

  if (wrap) {
    return (
      <View {...groupProps} style={styles.wrappingRow}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row {...groupProps} gap="sm" style={styles.scrollingRow}>
        {chips}
      </Row>
    </ScrollView>
  );
}

function Chip({ option, role, isSelected, onPress }) {
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <PressableScale
      role={role}
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap={6} justify="center" style={[styles.chip, isSelected && styles.selectedChip]}>
        {option.icon && <Icon name={option.icon} size={16} color={color} />}
        <AppText variant="bodySmall" color={color} style={styles.label}>
          {option.label}
        </AppText>
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { paddingHorizontal: spacing.lg },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  selectedChip: { backgroundColor: colors.accent },
  label: { fontWeight: '600' },
});
