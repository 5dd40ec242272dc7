import { StyleSheet } from 'react-native';
import { colors, spacing } from 'config/theme';

export default StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  totalsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.accentSurface
  },
  totals: { flex: 1 },
  summary: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  day: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs }
});
