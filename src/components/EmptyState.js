import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { useHasLargeText } from './useHasLargeText';

/** `isCompact` fits it inside a card. */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isCompact,
  style,
  children,
}) {
  const padding = useHasLargeText() ? styles.largeTextPadding : styles.padding;

  return (
    <Stack gap="sm" align="center" style={[styles.container, !isCompact && padding, style]}>
      <Icon name={icon} size={isCompact ? 36 : 52} color="textMuted" />
      <AppText variant={isCompact ? 'caption' : 'body'} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', maxWidth: sizes.dialogWidth, paddingVertical: spacing.sm },
  largeTextPadding: { padding: spacing.lg },
  padding: { paddingHorizontal: spacing.xxl, paddingVertical: 48 },
  action: { minWidth: 180, marginTop: spacing.md },
});
