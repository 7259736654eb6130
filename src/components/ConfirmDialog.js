import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Stack } from './Stack';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}) {
  return (
    <Overlay role="alertdialog" label={title} onDismiss={onCancel}>
      <View style={styles.area}>
        <Animated.View entering={FadeInDown.duration(180)} style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? (
              <AppText variant="paragraph" color="textSecondary">
                {message}
              </AppText>
            ) : null}
          </ScrollView>
          <Stack gap="sm" style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </Stack>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '84%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: 0 },
  actions: { padding: spacing.xxl, paddingTop: spacing.xl },
});
