import { StyleSheet } from 'react-native';
import { colors, spacing } from 'config/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  topBar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  rootTitle: { marginLeft: spacing.md },
  content: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  tray: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border
  }
});
