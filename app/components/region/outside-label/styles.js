import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    pointerEvents: 'none'
  }
});
