import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from 'components/common/section';
import { Text } from 'components/common/text';
import styles from './styles';

const MAIN_COUNT_NAMES = ['findCount', 'trackCount'];

const COUNT_NAMES = [
  'findCount',
  'secretFindCount',
  'trackCount',
  'waypointCount',
  'mediaCount',
  'duplicateCount',
  'invalidPointCount',
  'omittedSecretCount',
  'unreadableCount'
];

/** Lists the finds and tracks in `counts`, and each other count that is not 0. */
export function CountList({ title, counts }) {
  const { t } = useTranslation();
  return (
    <Section title={title} isPadded>
      {COUNT_NAMES.filter(name => counts[name] > 0 || MAIN_COUNT_NAMES.includes(name)).map(name => (
        <View key={name} accessible style={styles.row}>
          <Text style={styles.label}>{t(`transfer.counts.${name}`)}</Text>
          <Text variant="strong">{counts[name]}</Text>
        </View>
      ))}
    </Section>
  );
}
