import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  chart: { gap: 2, padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { width: 114 },
  barArea: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { height: 14, borderRadius: 3, backgroundColor: colors.find }
});
