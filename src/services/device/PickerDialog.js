import { Modal, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

/** Puts a title, Cancel and Done around a picker control that has no dialog of its own. */
export function PickerDialog({ title, onConfirm, onCancel, children }) {
  const { colors } = useTheme();

  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </Text>
          <View style={styles.control}>{children}</View>
          <View style={styles.actions}>
            <Button style={styles.button} contentStyle={styles.buttonContent} onPress={onCancel}>
              Cancel
            </Button>
            <Button
              mode="contained"
              style={styles.button}
              contentStyle={styles.buttonContent}
              onPress={onConfirm}
            >
              Done
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 12 },
  dialog: { width: '100%', maxWidth: 400, gap: 16, padding: 16, borderRadius: 28 },
  title: { paddingHorizontal: 8, paddingTop: 8, fontWeight: '700' },
  control: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: 12 },
  button: { flex: 1, borderRadius: 30 },
  buttonContent: { minHeight: 48 },
});
