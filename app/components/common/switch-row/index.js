import { Switch } from 'react-native-paper';
import { Row } from 'components/common/row';
import { colors } from 'config/theme';

const TRACK_COLORS = { true: colors.accentTrack, false: colors.outline };

/** The whole row toggles; assistive technology sees only the switch. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <Row
      {...props}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      accessory={
        <Switch
          trackColor={TRACK_COLORS}
          aria-label={props.title}
          disabled={props.disabled}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
