import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline
  },
  value: { flex: 1 }
});
