import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from 'config/theme';

const GAP = 6;
const TOOL_COLUMN_WIDTH = sizes.touchTarget + GAP;
const GROUP = { gap: GAP, pointerEvents: 'box-none' };

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', left: 0, right: 0, padding: GAP, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  row: { ...GROUP, flexDirection: 'row' },
  status: { ...GROUP, flex: 1 },
  notices: { flexGrow: 0, flexShrink: 1, marginVertical: spacing.xs },
  firstNotices: { marginTop: 0 },
  noticeList: { gap: spacing.xs },
  clearArea: { flexGrow: 1, minHeight: 2 * sizes.touchTarget + GAP, pointerEvents: 'box-none' },
  leftEdge: { ...GROUP, flexGrow: 1, justifyContent: 'space-between', marginRight: TOOL_COLUMN_WIDTH },
  corner: { ...GROUP, gap: spacing.xs, alignItems: 'flex-start' },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.xs,
    maxWidth: '100%',
    pointerEvents: 'none'
  },
  tools: {
    ...GROUP,
    position: 'absolute',
    inset: 0,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start'
  },
  message: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  footer: { ...GROUP, marginTop: GAP },
  actions: { flexWrap: 'wrap' },
  compactPanel: { flexGrow: 60, flexBasis: 0 }
});
