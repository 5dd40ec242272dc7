import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  panel: { paddingLeft: spacing.sm, paddingRight: 2 },
  choice: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text
  }
});
