import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../styles/tokens';

const DEFAULT_COLORS = { label: 'textSecondary', caption: 'textSecondary' };

// Large type already reads well, and at the full system scale it would push content off screen.
const MAX_FONT_SCALES = { display: 1.2, hero: 1.3, title: 1.4, heading: 1.5, tabLabel: 1.3 };

/** `variant` is a key of `typography`, `color` a key of `colors`. */
export function AppText({ variant = 'body', color, align, isTabular, style, ...textProps }) {
  const colorKey = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[colorKey], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
