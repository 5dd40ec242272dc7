import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  warning: { backgroundColor: colors.warningSurface },
  photo: { width: 88, height: 88, borderRadius: radii.control, backgroundColor: colors.disabledSurface },
  texts: { flex: 1 }
});
