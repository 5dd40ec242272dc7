import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  heading: { alignItems: 'center' },
  drawing: { marginVertical: spacing.md }
});
