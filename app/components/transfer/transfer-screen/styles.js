import { StyleSheet } from 'react-native';
import { radii, spacing } from 'config/theme';

export default StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  bar: { height: spacing.sm, borderRadius: radii.round }
});
