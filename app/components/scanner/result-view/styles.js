import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { paddingHorizontal: spacing.md },
  primaryButton: { flexGrow: 1 },
  secondaryButton: { flexGrow: 1, flexShrink: 1 }
});
