import { Keyboard, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Stack } from './Stack';

/** Shows the chosen `value` under its `label`. `onPress` opens the picker. */
export function PickerRow({
  label,
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  hint,
  disabled,
  onPress,
  style,
}) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Stack gap="sm" style={style}>
      <PressableScale
        aria-label={`${label}: ${value || placeholder}`}
        accessibilityHint={error}
        disabled={disabled}
        onPress={openPicker}
        pressedScale={0.98}
        style={[styles.row, disabled && styles.disabled, error && styles.invalid]}
      >
        <Stack fill gap={0}>
          <AppText variant="caption">{label}</AppText>
          <AppText color={value && !disabled ? 'textPrimary' : 'textMuted'} numberOfLines={2}>
            {value || placeholder}
          </AppText>
        </Stack>
        <Icon name={disabled ? 'lock-closed-outline' : icon} size={18} color="textSecondary" />
      </PressableScale>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  disabled: { borderColor: colors.border },
  invalid: { borderColor: colors.danger },
});
