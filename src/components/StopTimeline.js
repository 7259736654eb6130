import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../styles/tokens';
import { joinDetails } from '../utils/text';
import { formatTime } from '../utils/time';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useHasLargeText } from './useHasLargeText';

const NODE_AREA_SIZE = 24;
const TIME_CHARACTER_WIDTH = 9.5;

/** Lets a caption wrap only after the dot between its details. */
const keepDetailsWhole = (caption) => caption.replace(/([^·]) /g, '$1\u00a0');

/**
 * Shows the first `visibleCount` of `stops`, which are {id, name, time, caption}. The bus is drawn
 * on the stop at `currentIndex`.
 */
export function StopTimeline({ stops, currentIndex, visibleCount = stops.length }) {
  const { fontScale } = useWindowDimensions();
  // One width for every row keeps the rail straight when 12-hour times differ in length.
  const timeLength = Math.max(0, ...stops.map((stop) => formatTime(stop.time).length));

  return (
    <View>
      {stops.slice(0, visibleCount).map((stop, index) => (
        <StopRow
          key={stop.id}
          stop={stop}
          timeWidth={timeLength * TIME_CHARACTER_WIDTH * fontScale}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
          isCurrent={index === currentIndex}
        />
      ))}
    </View>
  );
}

function StopRow({ stop: { name, time, caption }, timeWidth, isFirst, isLast, isCurrent }) {
  const hasLargeText = useHasLargeText();
  const timeText = (
    <AppText variant="bodySmall" isTabular style={[styles.time, { width: timeWidth }]}>
      {formatTime(time)}
    </AppText>
  );

  return (
    <Row
      accessible
      role="group"
      aria-label={joinDetails(formatTime(time), name, caption)}
      gap="sm"
      align="stretch"
    >
      {!hasLargeText && timeText}
      <Stack gap={0} align="center">
        <StopNode isCurrent={isCurrent} isTerminus={isFirst || isLast} />
        {!isLast && <View style={styles.rail} />}
      </Stack>
      <Stack fill gap={0} style={[styles.text, !isLast && styles.textAboveNext]}>
        {hasLargeText && timeText}
        <AppText>{name}</AppText>
        {caption ? (
          <AppText variant="caption">{hasLargeText ? caption : keepDetailsWhole(caption)}</AppText>
        ) : null}
      </Stack>
    </Row>
  );
}

function StopNode({ isCurrent, isTerminus }) {
  return (
    <View style={[styles.nodeArea, isCurrent && styles.filled]}>
      {isCurrent ? (
        <Icon name="bus" size={14} color="onAccent" />
      ) : (
        <View style={[styles.node, isTerminus && styles.filled]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { paddingTop: 2, fontWeight: '700' },
  nodeArea: {
    width: NODE_AREA_SIZE,
    height: NODE_AREA_SIZE,
    borderRadius: NODE_AREA_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  node: { width: 12, height: 12, borderRadius: 6, borderWidth: 2, borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
  rail: { flexGrow: 1, minHeight: 16, width: 2, marginVertical: 2, backgroundColor: colors.border },
  text: { paddingLeft: spacing.xs },
  textAboveNext: { paddingBottom: spacing.md },
});
