import { DarkTheme } from '@react-navigation/native';
import { DefaultTheme } from 'react-native-paper';

import { colors } from './tokens';

// Paper's Babel plugin cannot resolve MD3DarkTheme: importing it would bundle the whole library.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  mode: 'exact',
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.card,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.textMuted,
    surfaceDisabled: colors.border,
    inverseSurface: colors.control,
    inverseOnSurface: colors.textPrimary,
    inversePrimary: colors.accent,
    outline: colors.outline,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.accent,
  },
};
