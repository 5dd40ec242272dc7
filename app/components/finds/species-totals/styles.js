import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  warnings: { paddingLeft: 44 + spacing.sm }
});
