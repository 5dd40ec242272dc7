import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: 240, backgroundColor: colors.find },
  body: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm
  },
  label: { flexShrink: 1 }
});
