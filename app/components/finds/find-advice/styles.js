import { StyleSheet } from 'react-native';
import { sizes, spacing } from 'config/theme';

export default StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm
  },
  badges: { maxWidth: '100%', paddingBottom: spacing.xs },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  text: { marginTop: spacing.xs }
});
