import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from 'config/theme';

export default StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round
  },
  floating: { borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.floating }
});
