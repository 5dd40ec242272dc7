import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating
  },
  active: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md
  },
  paused: { backgroundColor: colors.warningSurface },
  finished: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  state: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  number: { fontVariant: ['tabular-nums'] }
});
