import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.xl, backgroundColor: colors.pocketModeBackground },
  content: { flex: 1, justifyContent: 'center', gap: spacing.md },
  number: { fontVariant: ['tabular-nums'] },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  warningText: { flexShrink: 1 },
  button: {
    minHeight: 88,
    justifyContent: 'center',
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.pocketModeText,
    overflow: 'hidden'
  },
  progress: { position: 'absolute', inset: 0, opacity: 0.3, backgroundColor: colors.pocketModeText }
});
