import { Row } from 'components/common/row';
import { Switch } from 'components/common/switch';

/** The whole row toggles; assistive technology sees only the switch. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <Row
      {...props}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      accessory={<Switch label={props.title} disabled={props.disabled} value={value} onChange={onChange} />}
    />
  );
}
