import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { colors } from '../../styles/tokens';
import { formatDateTime } from '../../utils/time';
import { MessagePhoto } from './MessagePhoto';

const MAX_SCALE = 4;

/** Pinch zooms and a drag moves the zoomed photo, never past its edges. */
function useZoom() {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const size = useSharedValue({ width: 0, height: 0 });

  function moveBy(changeX, changeY) {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    const { x, y } = offset.get();
    offset.set({ x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveBy(0, 0);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY));

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    onLayout: ({ nativeEvent: { layout } }) => size.set(layout),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offset.get().x },
        { translateY: offset.get().y },
        { scale: scale.get() },
      ],
    })),
  };
}

export function PhotoViewer({ message, onDismiss }) {
  const { gesture, onLayout, zoomStyle } = useZoom();

  return (
    <Overlay label="Photo" onDismiss={onDismiss}>
      <SafeAreaView style={styles.viewer}>
        <Header
          title={message.author_name}
          caption={formatDateTime(message.at)}
          actions={
            <IconButton icon="close" label="Close" color="textPrimary" onPress={onDismiss} />
          }
        />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
            <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
              <MessagePhoto message={message} contentFit="contain" />
            </Animated.View>
          </View>
        </GestureDetector>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  viewport: { flex: 1, overflow: 'hidden' },
});
