import { StyleSheet } from 'react-native';
import { colors, fonts, sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  idle: { backgroundColor: colors.warningSurface },
  lines: { flex: 1, paddingLeft: spacing.sm, paddingVertical: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  opened: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
  emphasis: { fontFamily: fonts.medium, fontVariant: ['tabular-nums'] }
});
