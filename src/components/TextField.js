import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

/**
 * A labelled input. `secureTextEntry` adds a Show password button, `trailing` any other control.
 * `style` applies to the whole field, and the remaining props (`ref` too) go to the input.
 */
export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  secureTextEntry,
  multiline,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isRevealed, setIsRevealed] = useState(false);
  const accessory = secureTextEntry ? (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide password' : 'Show password'}
      color="textSecondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailing
  );

  return (
    <Stack gap="sm" style={style}>
      {label ? (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      ) : null}
      <View>
        <TextInput
          mode="outlined"
          aria-label={label ?? inputProps.placeholder}
          accessibilityHint={error}
          error={Boolean(error)}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          style={styles.input}
          outlineStyle={styles.outline}
          contentStyle={[
            styles.content,
            multiline && styles.multilineContent,
            {
              paddingLeft: icon ? sizes.touchTarget : spacing.lg,
              paddingRight: accessory ? sizes.control : spacing.lg,
            },
            inputStyle,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={[styles.adornment, styles.icon]}>
            <Icon name={icon} size={20} color="textSecondary" />
          </View>
        )}
        {accessory ? <View style={[styles.adornment, styles.accessory]}>{accessory}</View> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card, fontSize: 16 },
  outline: { borderRadius: radii.input },
  content: { fontWeight: '500', letterSpacing: 0, minWidth: 0 },
  multilineContent: { minHeight: 132, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: spacing.lg, pointerEvents: 'none' },
  accessory: { right: spacing.xs },
});
