import { StyleSheet } from 'react-native';
import { colors, spacing } from 'config/theme';

export default StyleSheet.create({
  recipientField: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface
  }
});
