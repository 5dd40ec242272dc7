import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

export function Chip({ label, icon, isSelected, ...props }) {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected]} {...props}>
      <Text color={color} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} color={color} size={20} />}
    </Touchable>
  );
}
