import { StyleSheet } from 'react-native';
import { colors, radii } from 'config/theme';

export default StyleSheet.create({
  frame: { width: 64, height: 64, borderRadius: radii.control, backgroundColor: colors.accentSurface }
});
