import { StyleSheet } from 'react-native';
import { colors, spacing } from 'config/theme';

export default StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 26,
    borderWidth: 1.5,
    borderColor: 'transparent'
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.accent },
  danger: { backgroundColor: colors.surface, borderColor: colors.danger },
  disabled: { backgroundColor: colors.disabledSurface, borderColor: 'transparent' },
  label: { flexShrink: 1 }
});
