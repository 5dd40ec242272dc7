import { StyleSheet } from 'react-native';
import { colors, fonts, spacing } from 'config/theme';

export default StyleSheet.create({
  warning: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.danger },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  names: { fontFamily: fonts.medium }
});
