import { StyleSheet } from 'react-native';
import { fonts, spacing } from 'config/theme';

export default StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, fontFamily: fonts.medium }
});
