import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from 'config/theme';

export default StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 108,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...shadows.floating
  }
});
