import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds `registerOverlay()`, which returns the function that unregisters it. */
export const OverlayContext = createContext(null);

/** Hides its children from screen readers while an Overlay is open; TalkBack has no modal flag. */
export function OverlayHost({ onOverlayOpen, children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    onOverlayOpen();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [onOverlayOpen]);

  return (
    <OverlayContext value={registerOverlay}>
      <View aria-hidden={overlayCount > 0} style={styles.host}>
        {children}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
