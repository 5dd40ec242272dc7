import { StyleSheet } from 'react-native';
import { colors } from 'config/theme';

export default StyleSheet.create({
  bar: { paddingBottom: 2, borderRadius: 2, backgroundColor: `${colors.surface}C0`, pointerEvents: 'none' },
  ruler: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 7,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.text
  }
});
