import { Icon } from 'components/common/icon';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

/** A 48 pt button whose `label` is its accessible name. `isFloating` draws it as a white disc over the map. */
export function IconButton({ icon, label, color, isFloating, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      meaning={label}
      style={[styles.button, isFloating && styles.floating, style]}
      {...props}
    >
      <Icon name={icon} color={props.disabled ? 'border' : color} size={26} />
    </Touchable>
  );
}
