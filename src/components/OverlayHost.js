import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const OverlayCountContext = createContext(() => {});

/** Hides its children from screen readers while an Overlay is open; TalkBack has no modal flag. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View aria-hidden={overlayCount > 0} style={styles.host}>
        {children}
      </View>
    </OverlayCountContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
