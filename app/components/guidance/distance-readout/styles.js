import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  readout: { flex: 1 },
  start: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  startText: { flex: 1 }
});
