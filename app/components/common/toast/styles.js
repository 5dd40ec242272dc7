import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from 'config/theme';

export default StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...shadows.floating
  },
  top: { top: spacing.sm },
  bottom: { bottom: 108 }
});
