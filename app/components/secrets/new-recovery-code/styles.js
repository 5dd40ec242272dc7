import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  code: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.accentSurface },
  digits: { letterSpacing: 3, lineHeight: 38, fontVariant: ['tabular-nums'] }
});
