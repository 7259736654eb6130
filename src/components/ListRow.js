import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { useHasLargeText } from './useHasLargeText';

/** A pressable row ends in a chevron unless `trailing` is given (null for nothing). */
export function ListRow({
  icon,
  tone = 'accent',
  leading,
  title,
  caption,
  trailing,
  onPress,
  disabled,
  style,
  ...pressableProps
}) {
  const hasLargeText = useHasLargeText();
  const titleColor = tone === 'danger' ? 'danger' : 'textPrimary';
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;
  const content = (
    <Row style={[styles.row, style]}>
      {icon
        ? !hasLargeText && <IconTile icon={icon} tone={disabled ? 'neutral' : tone} size={44} />
        : leading}
      <Stack fill gap={2}>
        <AppText color={disabled ? 'textMuted' : titleColor}>{title}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Stack>
      {trailing === undefined ? chevron : trailing}
    </Row>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple
      role="button"
      onPress={onPress}
      disabled={disabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...pressableProps}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
