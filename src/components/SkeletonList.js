import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '../styles/tokens';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

function SkeletonRow() {
  return (
    <Row>
      <View style={styles.tile} />
      <Stack fill gap="sm">
        <View style={[styles.line, { width: '62%' }]} />
        <View style={[styles.line, { width: '38%' }]} />
      </Stack>
    </Row>
  );
}

function SkeletonCard() {
  return (
    <Card>
      <SkeletonRow />
      <View style={styles.line} />
    </Card>
  );
}

const SHAPES = {
  card: { Item: SkeletonCard, defaultCount: 3 },
  row: { Item: SkeletonRow, defaultCount: 6 },
};

export function SkeletonList({ shape = 'card', count, style }) {
  const { Item, defaultCount } = SHAPES[shape];
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, style, pulseStyle]}
    >
      {Array.from({ length: count ?? defaultCount }, (_, index) => (
        <Item key={index} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.control },
});
