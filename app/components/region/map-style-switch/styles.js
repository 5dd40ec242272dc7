import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  option: {
    flex: 1,
    minHeight: sizes.mapButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { backgroundColor: colors.disabledSurface, borderColor: 'transparent' }
});
