import { StyleSheet } from 'react-native';
import { colors, radii } from 'config/theme';

export default StyleSheet.create({
  badge: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  low: { backgroundColor: colors.zones.low },
  elevated: { backgroundColor: colors.zones.elevated },
  high: { backgroundColor: colors.zones.high },
  prohibited: { backgroundColor: colors.zones.prohibited },
  clear: { backgroundColor: colors.accentSurface },
  noData: { backgroundColor: colors.border },
  unknown: { backgroundColor: colors.border }
});
