import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { colors, radii, sizes } from '../styles/tokens';
import { FeedbackContext } from '../utils/uiContexts';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayHost } from './OverlayHost';

const SNACKBAR_DURATION_MS = 4000;

/** Shows the app's one confirmation dialog and its one snackbar. */
export function FeedbackProvider({ children }) {
  const [confirmation, setConfirmation] = useState(null);
  const [snackbar, setSnackbar] = useState(null);
  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  const feedback = useMemo(
    () => ({
      openDialog: (ownerId, dialogProps) =>
        new Promise((resolve) => setConfirmation({ ownerId, dialogProps, resolve })),
      cancelDialog: (ownerId) =>
        setConfirmation((current) => (current?.ownerId === ownerId ? null : current)),
      showSnackbar(text) {
        setSnackbar((previous) => ({ text, key: (previous?.key ?? 0) + 1 }));
        AccessibilityInfo.announceForAccessibility(text);
      },
    }),
    [],
  );

  // Settles a dialog that was cancelled or replaced before the user answered it.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  function closeDialog(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost onOverlayOpen={hideSnackbar}>
        {children}
        {confirmation && (
          <ConfirmDialog
            {...confirmation.dialogProps}
            onConfirm={() => closeDialog(true)}
            onCancel={() => closeDialog(false)}
          />
        )}
      </OverlayHost>

      {snackbar && (
        <KeyboardStickyView style={styles.snackbarLayer}>
          <Snackbar
            visible
            key={snackbar.key}
            duration={SNACKBAR_DURATION_MS}
            onDismiss={hideSnackbar}
            wrapperStyle={styles.snackbarArea}
            style={styles.snackbar}
          >
            <AppText variant="bodySmall">{snackbar.text}</AppText>
          </Snackbar>
        </KeyboardStickyView>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  snackbarLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // Above the tab bar and a pinned button, and never in the way of a tap.
  snackbarArea: { bottom: 80, alignItems: 'center', pointerEvents: 'none' },
  snackbar: {
    width: '92%',
    maxWidth: sizes.dialogWidth,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    pointerEvents: 'none',
  },
});
