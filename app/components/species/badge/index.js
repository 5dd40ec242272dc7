import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import styles from './styles';

const APPEARANCES = {
  edible: { icon: 'silverware-fork-knife', color: 'accent' },
  conditional: { icon: 'pot-steam-outline', color: 'warning' },
  inedible: { icon: 'cancel', color: 'text' },
  poisonous: { icon: 'alert-outline', color: 'danger' },
  deadly: { icon: 'skull-crossbones', color: 'surface' },
  redListed: { icon: 'book-outline', color: 'danger' },
  guess: { icon: 'line-scan', color: 'text' },
  uptake: { icon: 'radioactive', color: 'warning' },
  elevated: { icon: 'radioactive', color: 'text' },
  high: { icon: 'radioactive', color: 'surface' },
  prohibited: { icon: 'radioactive', color: 'surface' }
};

/** An icon and a word. `kind` is a species status, a zone level from elevated up, 'guess' or 'uptake'. */
export function Badge({ kind, label }) {
  const { icon, color } = APPEARANCES[kind];
  return (
    <View style={[styles.badge, styles[kind]]}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }) {
  return <View style={styles.badges}>{children}</View>;
}
