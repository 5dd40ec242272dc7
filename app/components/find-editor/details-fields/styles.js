import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  pairField: { flex: 1 },
  notes: { minHeight: 112 }
});
