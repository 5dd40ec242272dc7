import { StyleSheet } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control, borderWidth: 1 },
  info: { backgroundColor: colors.surface, borderColor: colors.border },
  warning: { backgroundColor: colors.warningSurface, borderColor: colors.zones.low },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  body: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs
  },
  texts: { flex: 1 },
  action: { fontFamily: fonts.medium, textDecorationLine: 'underline' }
});
