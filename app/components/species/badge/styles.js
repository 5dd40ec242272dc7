import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  badge: {
    maxWidth: '100%',
    marginTop: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent'
  },
  label: { flexShrink: 1 },
  edible: { backgroundColor: colors.accentSurface },
  conditional: { backgroundColor: colors.warningSurface },
  inedible: { backgroundColor: colors.disabledSurface },
  poisonous: { backgroundColor: colors.dangerSurface },
  deadly: { backgroundColor: colors.danger },
  redListed: { borderColor: colors.danger },
  guess: { borderColor: colors.outline },
  uptake: { backgroundColor: colors.warningSurface },
  elevated: { backgroundColor: colors.zones.elevated },
  high: { backgroundColor: colors.zones.high },
  prohibited: { backgroundColor: colors.zones.prohibited }
});
