import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's Surface passes its size to its inner layer only when `height` is set.
  frame: { flex: 1, height: '100%', shadowColor: 'transparent' },
  backdrop: { flexGrow: 1, minHeight: spacing.xl },
  card: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm
  },
  title: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  rowsAboveTray: { paddingBottom: 0 },
  tray: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border
  },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md }
});
