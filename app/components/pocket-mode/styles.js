import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from 'config/theme';

export const THUMB_SIZE = 60;

const OUTLINE = { borderWidth: 1, borderColor: colors.pocketModeText };
const CENTERED = { alignItems: 'center', justifyContent: 'center' };
const FILL = { position: 'absolute', inset: 0, backgroundColor: colors.pocketModeText, pointerEvents: 'none' };

export default StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, padding: spacing.md, backgroundColor: colors.pocketModeBackground },
  observer: { flex: 1 },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  bearing: { ...CENTERED, flexDirection: 'row', gap: spacing.md },
  notice: { alignItems: 'center', gap: spacing.xs },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  button: {
    ...OUTLINE,
    ...CENTERED,
    flex: 1,
    maxWidth: 132,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden'
  },
  drawing: { opacity: 0.6 },
  progress: { ...FILL, opacity: 0.3 },
  releasePrompt: { ...FILL, ...CENTERED },
  slider: {
    ...OUTLINE,
    height: THUMB_SIZE + 2,
    justifyContent: 'center',
    // Keeps the thumb out of the system's edge gesture.
    marginHorizontal: spacing.lg,
    paddingLeft: THUMB_SIZE,
    paddingRight: spacing.md,
    borderRadius: radii.round
  },
  thumb: {
    ...CENTERED,
    position: 'absolute',
    top: 0,
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.pocketModeText
  }
});
