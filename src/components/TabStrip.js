import { ScrollView, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { Row } from './Row';

/** Tabs inside a screen. They share the width, and scroll when they do not fit. */
export function TabStrip({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.grow}
    >
      <Row role="tablist" gap={0} style={styles.grow}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant="tabLabel"
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={2}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </PressableScale>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.divider },
  grow: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.accent },
  label: { textTransform: 'uppercase' },
});
