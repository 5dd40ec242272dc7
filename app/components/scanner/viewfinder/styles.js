import { StyleSheet } from 'react-native';
import { colors } from 'config/theme';

export default StyleSheet.create({
  viewfinder: { width: '100%', aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.text },
  overlay: { pointerEvents: 'none' }
});
