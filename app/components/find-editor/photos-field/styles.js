import { StyleSheet } from 'react-native';
import { colors, radii } from 'config/theme';

export default StyleSheet.create({
  thumbnail: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.background
  },
  preview: { width: '100%', aspectRatio: 0.9, borderRadius: radii.control, backgroundColor: colors.background },
  sourceButton: { flexGrow: 1 }
});
