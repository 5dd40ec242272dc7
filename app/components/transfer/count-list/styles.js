import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  label: { flex: 1 }
});
