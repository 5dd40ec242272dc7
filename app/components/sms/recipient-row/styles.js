import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  avatar: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.accentSurface }
});
