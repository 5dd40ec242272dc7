import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { listSpeciesStatuses } from 'helpers/species/list-species-statuses';
import styles from './styles';

const BADGES_BY_STATUS = {
  edible: { icon: 'silverware-fork-knife', color: 'accent' },
  conditional: { icon: 'pot-steam-outline', color: 'warning' },
  inedible: { icon: 'cancel', color: 'text' },
  poisonous: { icon: 'alert-outline', color: 'danger' },
  deadly: { icon: 'skull-crossbones', color: 'surface' },
  redListed: { icon: 'book-outline', color: 'danger' }
};

/** Edibility and Red Book status, each as an icon and a word. */
export function SpeciesBadges({ species }) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {listSpeciesStatuses(species).map(status => {
        const { icon, color } = BADGES_BY_STATUS[status];
        return (
          <View key={status} style={[styles.badge, styles[status]]}>
            <Icon name={icon} color={color} size={16} />
            <Text variant="caption" color={color} style={styles.label}>
              {t(`species.statuses.${status}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
