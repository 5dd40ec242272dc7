import { StyleSheet } from 'react-native';
import { colors, radii } from 'config/theme';

const DIAL_SIZE = 76;

export default StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent
  },
  offTrack: { backgroundColor: colors.danger },
  unavailable: { backgroundColor: colors.disabledSurface }
});
