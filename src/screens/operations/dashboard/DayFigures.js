import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { spacing } from '../../../styles/tokens';

/** `dashboard` is undefined until it has loaded. */
export function DayFigures({ dashboard, dayLabel }) {
  const hasLargeText = useHasLargeText();
  const figures = [
    { label: dayLabel, count: dashboard?.trip_count, color: 'textPrimary' },
    { label: 'On the road', count: dashboard?.running_count, color: 'info' },
    { label: 'Need action', count: dashboard?.attention_count, color: 'danger' },
  ];

  return (
    <Row wrap gap="sm" align="stretch">
      {figures.map(({ label, count, color }) => (
        <Card
          key={color}
          accessible
          role="group"
          aria-label={`${label}: ${count ?? 'not loaded'}`}
          style={hasLargeText ? styles.fullWidthFigure : styles.figure}
        >
          <AppText variant="title" color={count ? color : 'textMuted'} isTabular>
            {count ?? '–'}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 96, gap: 0, padding: spacing.md, paddingRight: spacing.xs },
  fullWidthFigure: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
});
