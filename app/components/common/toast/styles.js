import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    ...shadows.floating
  },
  passive: { pointerEvents: 'none' },
  floating: { position: 'absolute', left: spacing.md, right: spacing.md },
  top: { top: spacing.sm },
  bottom: { bottom: 108 },
  text: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  actions: { flexDirection: 'row' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md }
});
