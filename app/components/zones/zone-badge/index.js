import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import styles from './styles';

const ICON_NAMES = { noData: 'help', unknown: 'crosshairs-question' };
const ICON_COLORS = { high: 'surface', prohibited: 'surface', clear: 'secondaryText' };

/** A disc in the map colour of a zone `status`. It is decorative: the status is always written beside it. */
export function ZoneBadge({ status }) {
  return (
    <View style={[styles.badge, styles[status]]}>
      <Icon name={ICON_NAMES[status] ?? 'radioactive'} color={ICON_COLORS[status]} size={20} />
    </View>
  );
}
