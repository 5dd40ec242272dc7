import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  block: { gap: spacing.sm },
  bearing: { alignItems: 'center' }
});
