import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../styles/tokens';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const bordered = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border };
const filled = { backgroundColor: colors.accent };
const round = { borderRadius: sizes.touchTarget / 2 };

const VARIANTS = {
  plain: { iconColor: 'accent' },
  tile: { iconColor: 'accent', style: bordered },
  round: { iconColor: 'accent', style: [bordered, round] },
  accent: { iconColor: 'onAccent', style: filled },
  accentRound: { iconColor: 'onAccent', style: [filled, round] },
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  badgeCount,
  disabled,
  style,
  ...pressableProps
}) {
  const appearance = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      pressedScale={0.9}
      style={[
        styles.button,
        appearance.style,
        disabled && appearance.style && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={24} color={disabled ? 'outline' : (color ?? appearance.iconColor)} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { backgroundColor: colors.control },
  badge: { position: 'absolute', top: 4, right: 4 },
});
