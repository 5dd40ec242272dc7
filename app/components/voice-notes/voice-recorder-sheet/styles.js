import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  digits: { fontVariant: ['tabular-nums'] }
});
