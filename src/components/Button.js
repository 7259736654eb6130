import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, gradients, radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Stack } from './Stack';

const VARIANTS = {
  primary: { textColor: 'onAccent', gradient: gradients.accent },
  secondary: { textColor: 'textPrimary', style: { backgroundColor: colors.control } },
  outline: { textColor: 'accent', style: { borderWidth: 1, borderColor: colors.accent } },
  danger: { textColor: 'onDangerFill', style: { backgroundColor: colors.dangerFill } },
  text: { textColor: 'accent', isText: true },
  dangerText: { textColor: 'danger', isText: true },
};

function getAppearance(variant, isDisabled) {
  const appearance = VARIANTS[variant];
  if (!isDisabled) return appearance;
  return { ...(appearance.isText ? appearance : VARIANTS.secondary), textColor: 'textMuted' };
}

/** `disabledReason` is shown above the button while it is disabled. */
export function Button({
  label,
  icon,
  variant = 'primary',
  disabled = false,
  disabledReason,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const appearance = getAppearance(variant, disabled);

  return (
    <Stack gap="sm" style={style}>
      {disabled && disabledReason ? (
        <AppText variant="caption" align="center" maxFontSizeMultiplier={1.3}>
          {disabledReason}
        </AppText>
      ) : null}
      <PressableScale
        aria-label={label}
        aria-busy={isLoading}
        disabled={disabled || isLoading}
        style={[styles.button, appearance.style, appearance.isText && styles.textButton]}
        {...pressableProps}
      >
        {appearance.gradient && (
          <LinearGradient
            colors={appearance.gradient}
            start={{ x: 0, y: 0.5 }}
            end={{ x: 1, y: 0.5 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isLoading ? (
          <ActivityIndicator aria-hidden size={18} color={colors[appearance.textColor]} />
        ) : (
          icon && <Icon name={icon} size={20} color={appearance.textColor} />
        )}
        <AppText
          variant={appearance.isText ? 'bodySmall' : 'body'}
          color={appearance.textColor}
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      </PressableScale>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  textButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: 0,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
