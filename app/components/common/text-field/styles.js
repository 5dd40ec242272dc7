import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from 'config/theme';

export default StyleSheet.create({
  field: { gap: spacing.xs },
  input: { backgroundColor: colors.surface, fontSize: typography.body.fontSize },
  outline: { borderRadius: radii.control }
});
