import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { useServices } from '../../../hooks/useServices';
import { colors, radii, sizes, spacing } from '../../../styles/tokens';
import { formatDate } from '../../../utils/time';

/** Steps through days or opens the calendar. `day` is a dayjs value. */
export function DayBar({ day, onChange, onSearch }) {
  const { DateTimePicker } = useServices();
  const [pickerDate, setPickerDate] = useState(null);

  function stepDay(dayCount) {
    const newDay = day.add(dayCount, 'day');
    onChange(newDay);
    AccessibilityInfo.announceForAccessibility(formatDate(newDay));
  }

  function confirmDate(date) {
    setPickerDate(null);
    onChange(date);
  }

  return (
    <Row gap="sm">
      <Row gap={0} style={styles.stepper}>
        <IconButton icon="chevron-back" label="Previous day" onPress={() => stepDay(-1)} />
        <PressableScale
          aria-label={`Choose a day: ${formatDate(day)}`}
          onPress={() => setPickerDate(day.toDate())}
          style={styles.date}
        >
          <Icon name="calendar-outline" size={18} color="textSecondary" />
          <AppText align="center" maxFontSizeMultiplier={1.4} style={styles.dateText}>
            {formatDate(day)}
          </AppText>
        </PressableScale>
        <IconButton icon="chevron-forward" label="Next day" onPress={() => stepDay(1)} />
      </Row>
      <IconButton variant="tile" icon="search-outline" label="Search trips" onPress={onSearch} />
      {pickerDate && (
        <DateTimePicker
          title="Choose a day"
          mode="date"
          value={pickerDate}
          onConfirm={confirmDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, borderRadius: radii.tile, backgroundColor: colors.card },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  dateText: { flexShrink: 1 },
});
