import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from 'config/theme';

export default StyleSheet.create({
  button: { borderRadius: radii.round, backgroundColor: colors.surface, ...shadows.floating },
  needle: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' }
});
