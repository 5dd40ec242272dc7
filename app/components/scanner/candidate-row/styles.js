import { StyleSheet } from 'react-native';
import { colors, spacing } from 'config/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
    backgroundColor: colors.surface
  },
  texts: { flex: 1 },
  choice: { minWidth: 44, alignItems: 'center' }
});
