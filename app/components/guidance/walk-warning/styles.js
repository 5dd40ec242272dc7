import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  notice: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.zones.low,
    backgroundColor: colors.warningSurface
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 6
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: { flexGrow: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' }
});
