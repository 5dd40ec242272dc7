import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  keypad: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  prompt: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', gap: spacing.sm },
  dots: { height: 24, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  dot: { width: 18, height: 18, borderRadius: radii.round, borderWidth: 2, borderColor: colors.accent },
  filledDot: { backgroundColor: colors.accent },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    height: sizes.mapButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface
  },
  submitKey: { backgroundColor: colors.accent }
});
