import { StyleSheet } from 'react-native';
import { fonts, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.md },
  title: { fontFamily: fonts.medium }
});
