import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 180, dampingRatio: 0.8 };

/** A button that shrinks while pressed. Reanimated skips the spring under reduced motion. */
export function PressableScale({ pressedScale = 0.96, disabled, style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      aria-disabled={disabled}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
