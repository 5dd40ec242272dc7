import { StyleSheet } from 'react-native';
import { fonts, radii, shadows, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.mapButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    ...shadows.floating
  },
  main: { flexGrow: 3 },
  label: { fontFamily: fonts.medium }
});
