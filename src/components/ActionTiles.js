import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { useHasLargeText } from './useHasLargeText';

/** Four shortcuts a row, or two when the system text is large. */
export function ActionTiles({ actions }) {
  const flexBasis = useHasLargeText() ? '45%' : '21%';

  return (
    <Row wrap gap="sm" align="stretch">
      {actions.map(({ icon, label, onPress, disabled }) => (
        <PressableScale
          key={label}
          aria-label={label}
          onPress={onPress}
          disabled={disabled}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} size={24} color={disabled ? 'outline' : 'accent'} />
          <AppText
            variant="tabLabel"
            color={disabled ? 'textMuted' : 'textPrimary'}
            align="center"
            maxFontSizeMultiplier={2}
          >
            {label}
          </AppText>
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});
