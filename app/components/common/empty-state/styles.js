import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from 'config/theme';

export default StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  disc: { padding: spacing.xl, borderRadius: radii.round, backgroundColor: colors.accentSurface },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.sm }
});
