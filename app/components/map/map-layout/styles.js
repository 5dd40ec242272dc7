import { StyleSheet } from 'react-native';
import { colors, spacing } from 'config/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none'
  },
  top: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm, pointerEvents: 'box-none' },
  notices: { flex: 1, gap: 6, pointerEvents: 'box-none' },
  tools: { gap: spacing.sm, pointerEvents: 'box-none' },
  panels: { gap: 6, paddingHorizontal: spacing.sm, pointerEvents: 'box-none' },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly', pointerEvents: 'box-none' }
});
