import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { colors } from 'config/theme';
import styles from './styles';

/** A labelled 64 pt button on the map's bottom edge. Five fit at 360 pt while each `label` has at most 8 letters. */
export function MapButton({ icon, label, fillColor = 'surface', ...props }) {
  const iconColor = fillColor === 'surface' ? 'text' : 'onAccent';
  return (
    <Touchable meaning={label} style={styles.button} {...props}>
      <View style={[styles.disc, { backgroundColor: colors[props.disabled ? 'disabledSurface' : fillColor] }]}>
        <Icon name={icon} color={props.disabled ? 'outline' : iconColor} size={30} />
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
