import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface }
});
