import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { colors, spacing } from '../../styles/tokens';

/** An edge-to-edge row of the inbox or the conversation list. */
export function InboxRow({ label, leading, trailing, isRaised, isSelected, onPress, children }) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={onPress}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
    >
      <Row align="flex-start" style={[styles.row, (isRaised || isSelected) && styles.raised]}>
        {isSelected && <View style={styles.selectionMark} />}
        {leading}
        <Stack fill gap={2}>
          {children}
        </Stack>
        {trailing}
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, borderBottomWidth: 1, borderColor: colors.divider },
  raised: { backgroundColor: colors.card },
  selectionMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
});
