import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  field: { flex: 1 }
});
