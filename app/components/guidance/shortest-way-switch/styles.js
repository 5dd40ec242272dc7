import { StyleSheet } from 'react-native';
import { colors, fonts, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.sm },
  comparison: { fontFamily: fonts.regular }
});
