import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fonts } from 'config/theme';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.accentSurface,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    error: colors.danger,
    backdrop: colors.backdrop
  }
};
