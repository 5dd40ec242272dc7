import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** A find's date, time and weight, and a lock when it is secret. */
export function FindDetails({ preview: { foundAt, utcOffsetMinutes, weightGrams, isSecret }, hasDate = true }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatWeight } = useFormatters();
  return (
    <>
      <View style={styles.line}>
        <Text variant="caption" color="secondaryText">
          {hasDate && `${formatDate(foundAt, utcOffsetMinutes)}, `}
          {formatTime(foundAt, utcOffsetMinutes)}
        </Text>
        {weightGrams !== null && <Text variant="strong">{formatWeight(weightGrams)}</Text>}
      </View>
      {isSecret && (
        <View style={styles.secret}>
          <Icon name="lock" color="find" size={16} />
          <Text variant="caption" color="find">
            {t('finds.secret')}
          </Text>
        </View>
      )}
    </>
  );
}
