import { StyleSheet } from 'react-native';
import { colors, fonts, shadows, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
    ...shadows.floating
  },
  compactTarget: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: sizes.touchTarget },
  compactChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
    ...shadows.floating
  },
  compactBadge: { margin: -spacing.xs, transform: [{ scale: 2 / 3 }] },
  texts: { flexShrink: 1 },
  status: { fontFamily: fonts.medium }
});
