import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
    backgroundColor: colors.surface
  },
  link: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
  linkIcon: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface
  },
  radio: { flex: 1, justifyContent: 'center', paddingRight: spacing.lg, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  choice: { minWidth: 44, alignItems: 'center' }
});
