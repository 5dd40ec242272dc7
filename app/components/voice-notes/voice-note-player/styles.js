import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center' },
  playButton: { marginRight: spacing.md, backgroundColor: colors.accent },
  details: { flex: 1, gap: spacing.xs },
  progressTrack: { height: 4, flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.border },
  progressFill: { borderRadius: radii.round, backgroundColor: colors.accent }
});
