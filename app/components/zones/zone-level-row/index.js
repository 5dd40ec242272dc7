import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { ZoneBadge } from 'components/zones/zone-badge';
import styles from './styles';

/** The colour, name and definition of a zone `status`. */
export function ZoneLevelRow({ status }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ZoneBadge status={status} />
      <View style={styles.texts}>
        <Text variant="strong">{t(`zones.statuses.${status}`)}</Text>
        <Text variant="caption" color="secondaryText">
          {t(`zones.definitions.${status}`)}
        </Text>
      </View>
    </View>
  );
}
