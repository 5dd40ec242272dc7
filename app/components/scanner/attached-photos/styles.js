import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  title: { flexGrow: 1, flexBasis: 130 },
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.disabledSurface
  }
});
