import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  disc: {
    width: sizes.mapButton,
    height: sizes.mapButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    ...shadows.floating
  },
  label: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.surface
  }
});
