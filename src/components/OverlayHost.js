import { createContext, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Holds `topOverlayId`, and `registerOverlay(id)`, which returns the function that undoes it. */
export const OverlayContext = createContext(null);

/** Tracks the open overlays, so that only the top layer is exposed: TalkBack has no modal flag. */
export function OverlayHost({ onOverlayOpen, children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const topOverlayId = overlayIds.at(-1);

  const registerOverlay = useCallback(
    (id) => {
      onOverlayOpen();
      setOverlayIds((ids) => [...ids, id]);
      return () => setOverlayIds((ids) => ids.filter((openId) => openId !== id));
    },
    [onOverlayOpen],
  );
  const overlays = useMemo(
    () => ({ topOverlayId, registerOverlay }),
    [topOverlayId, registerOverlay],
  );

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        {/* If it could be flattened, each change of aria-hidden would reattach every native view. */}
        <View collapsable={false} aria-hidden={overlayIds.length > 0} style={styles.host}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
