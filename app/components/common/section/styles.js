import { StyleSheet } from 'react-native';
import { colors, spacing } from 'config/theme';

export default StyleSheet.create({
  section: { marginTop: spacing.md },
  title: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  body: { backgroundColor: colors.surface },
  padded: { padding: spacing.lg, gap: spacing.md }
});
