import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  attribution: { position: 'absolute', left: spacing.xs, right: spacing.xs, top: spacing.xs, pointerEvents: 'none' },
  cameraButtons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none'
  }
});
