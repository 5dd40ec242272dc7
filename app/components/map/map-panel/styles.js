import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from 'config/theme';

export default StyleSheet.create({
  panel: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating
  },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' }
});
