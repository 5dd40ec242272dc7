import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { colors } from 'config/theme';
import styles from './styles';

/** A labelled tile on the map's bottom edge. `fillColor`, a key of the theme's `colors`, makes it a main action. */
export function MapButton({ icon, label, fillColor, ...props }) {
  const enabledColor = fillColor ? 'onAccent' : 'text';
  const color = props.disabled ? 'secondaryText' : enabledColor;
  const backgroundColor = colors[props.disabled ? 'disabledSurface' : (fillColor ?? 'surface')];
  return (
    <Touchable meaning={label} style={[styles.button, fillColor && styles.main, { backgroundColor }]} {...props}>
      <Icon name={icon} color={color} size={26} />
      <Text variant={fillColor ? 'caption' : 'label'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
