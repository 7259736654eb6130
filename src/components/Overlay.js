import { use, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '../styles/tokens';
import { OverlayContext } from './OverlayHost';

/**
 * The modal layer of sheets, dialogs and viewers, shown while mounted. The backdrop, Android's
 * back button and VoiceOver's escape gesture call `onDismiss`. Children render in a portal, so
 * they have no access to the screen's navigation context.
 */
export function Overlay({ label, role = 'dialog', onDismiss, children }) {
  const id = useId();
  const { topOverlayId, registerOverlay } = use(OverlayContext);
  const dismissOverlay = useEffectEvent(() => onDismiss());

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(id);
  }, [registerOverlay, id]);

  // Subscribes once: the newest listener is asked first, and that must be the topmost overlay.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      {/* A flattened view receives no escape gesture. */}
      <View
        collapsable={false}
        role={role}
        aria-modal={id === topOverlayId}
        aria-hidden={id !== topOverlayId}
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View entering={FadeIn.duration(160)} style={styles.backdrop}>
          <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdropTarget} />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  backdropTarget: { flex: 1 },
});
