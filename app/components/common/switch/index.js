import { Switch as PaperSwitch } from 'react-native-paper';
import { colors } from 'config/theme';

const TRACK_COLORS = { true: colors.accentTrack, false: colors.outline };

/** `label` is the accessible name. */
export function Switch({ label, onChange, ...props }) {
  return <PaperSwitch aria-label={label} trackColor={TRACK_COLORS} onValueChange={onChange} {...props} />;
}
