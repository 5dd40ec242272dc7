import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  bubble: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: 0,
    backgroundColor: colors.accentSurface
  }
});
