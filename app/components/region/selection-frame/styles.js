import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from 'config/theme';

const fill = { position: 'absolute', left: 0, top: 0, right: 0, bottom: 0 };
const centered = { alignItems: 'center', justifyContent: 'center' };

export default StyleSheet.create({
  overlay: { ...fill, pointerEvents: 'box-none' },
  backdrop: { ...fill, borderColor: `${colors.text}26`, pointerEvents: 'none' },
  frame: { flex: 1, borderWidth: 3, borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  handlePosition: { position: 'absolute', margin: -sizes.mapButton / 2 },
  handle: { ...centered, width: sizes.mapButton, height: sizes.mapButton },
  handleDisc: {
    ...centered,
    width: 38,
    height: 38,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    ...shadows.floating
  }
});
