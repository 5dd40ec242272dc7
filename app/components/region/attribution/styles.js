import { StyleSheet } from 'react-native';
import { colors, fonts, spacing } from 'config/theme';

export default StyleSheet.create({
  attribution: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: `${colors.surface}E0`,
    fontFamily: fonts.regular,
    fontSize: 11,
    pointerEvents: 'none'
  }
});
