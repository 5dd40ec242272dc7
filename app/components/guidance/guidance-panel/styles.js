import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  strip: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card
  },
  info: { backgroundColor: colors.accentSurface },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.danger },
  main: { minHeight: 88, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 6 },
  column: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  distance: { lineHeight: 27 }
});
