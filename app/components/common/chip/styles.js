import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 }
});
