import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../styles/tokens';
import { joinDetails } from '../utils/text';
import { formatTime } from '../utils/time';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';

const NODE_AREA_SIZE = 24;
const TIME_CHARACTER_WIDTH = 9.5;
const MAX_TIME_SCALE = 1.3;

/** `stops` are {id, name, time, caption}. The bus is drawn on the stop at `currentIndex`. */
export function StopTimeline({ stops, currentIndex, visibleCount = stops.length }) {
  const { fontScale } = useWindowDimensions();
  const times = stops.map((stop) => formatTime(stop.time));
  // One width for every row keeps the rail straight when 12-hour times differ in length.
  const timeWidth =
    Math.max(...times.map((time) => time.length)) *
    TIME_CHARACTER_WIDTH *
    Math.min(fontScale, MAX_TIME_SCALE);

  return (
    <View>
      {stops.slice(0, visibleCount).map((stop, index) => {
        const isLast = index === stops.length - 1;
        return (
          <Row
            key={stop.id}
            accessible
            role="group"
            gap="sm"
            align="stretch"
            aria-label={joinDetails(times[index], stop.name, stop.caption)}
          >
            <AppText
              variant="bodySmall"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TIME_SCALE}
              style={[styles.time, { width: timeWidth }]}
            >
              {times[index]}
            </AppText>
            <Stack gap={0} align="center">
              <StopNode isCurrent={index === currentIndex} isTerminus={index === 0 || isLast} />
              {!isLast && <View style={styles.rail} />}
            </Stack>
            <Stack fill gap={0} style={[styles.text, !isLast && styles.textAboveNext]}>
              <AppText>{stop.name}</AppText>
              {stop.caption ? <AppText variant="caption">{stop.caption}</AppText> : null}
            </Stack>
          </Row>
        );
      })}
    </View>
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
