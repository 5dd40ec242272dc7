import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  hint: { marginVertical: 'auto', paddingHorizontal: spacing.lg, paddingTop: spacing.md }
});
