import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from 'config/theme';

export default StyleSheet.create({
  panel: { borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.floating },
  banner: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.accentSurface
  },
  offRouteBanner: { backgroundColor: colors.danger },
  main: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.sm, paddingVertical: 6 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingBottom: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border
  },
  text: { flex: 1 }
});
