import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  hint: { marginVertical: 'auto', paddingHorizontal: spacing.lg, paddingTop: spacing.md }
});
