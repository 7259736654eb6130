export const colors = {
  background: '#0A0A0F',
  surface: '#13131A',
  card: '#1C1C26',
  control: '#242432',
  divider: 'rgba(255, 255, 255, 0.07)',
  border: 'rgba(255, 255, 255, 0.13)',
  outline: '#72707C',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  transparent: 'transparent',
  textPrimary: '#F0EFE8',
  textSecondary: '#9997A0',
  textMuted: '#8E8C97',
  accent: '#C9A84C',
  accentLight: '#E8C76B',
  onAccent: '#000000',
  success: '#34C97E',
  onSuccess: '#000000',
  info: '#6AA8E8',
  danger: '#F28080',
  dangerFill: '#C62F2F',
  onDangerFill: '#FFFFFF',
  paper: '#FFFFFF',
  ink: '#000000',
};

export const gradients = {
  accent: [colors.accent, colors.accentLight],
  card: [colors.card, colors.surface],
};

const TINT_ALPHA_HEX = '26'; // 15%

/** A text colour with the translucent fill that goes behind it. */
export const tones = {
  accent: { color: colors.accent, tint: colors.accent + TINT_ALPHA_HEX },
  success: { color: colors.success, tint: colors.success + TINT_ALPHA_HEX },
  info: { color: colors.info, tint: colors.info + TINT_ALPHA_HEX },
  danger: { color: colors.danger, tint: colors.danger + TINT_ALPHA_HEX },
  neutral: { color: colors.textSecondary, tint: colors.control },
};

export const typography = {
  display: { fontSize: 64, lineHeight: 68, fontWeight: '800', letterSpacing: -2 },
  hero: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 21, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  paragraph: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tabLabel: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { tile: 14, input: 16, card: 20, resultCard: 24, sheet: 28, button: 30 };

export const sizes = {
  touchTarget: 48,
  control: 54,
  readableWidth: 600,
  dialogWidth: 400,
  tabletWidth: 768,
  railWidth: 92,
};
