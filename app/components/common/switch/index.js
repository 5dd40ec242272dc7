import { useRef } from 'react';
import { View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';
import { colors } from 'config/theme';
import { DOUBLE_TAP_SLOP, useTouchBlocker } from 'hooks/use-touch-blocker';

const TRACK_COLORS = { true: colors.accentTrack, false: colors.outline };

/** `label` is the accessible name. A double tap toggles it once. */
export function Switch({ label, onChange, ...props }) {
  const elementRef = useRef(null);
  const blockTouches = useTouchBlocker();

  function handleChange(value) {
    blockTouches(elementRef.current, DOUBLE_TAP_SLOP);
    onChange(value);
  }

  return (
    <View ref={elementRef}>
      <PaperSwitch aria-label={label} trackColor={TRACK_COLORS} onValueChange={handleChange} {...props} />
    </View>
  );
}
