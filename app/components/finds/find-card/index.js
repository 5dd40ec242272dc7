import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { FindDetails } from 'components/finds/find-details';
import { SpeciesBadges } from 'components/species/species-badges';
import styles from './styles';

/** The content of a find's sheet on the map. `species` is undefined for a custom name. */
export function FindCard({ preview, species, thumbnail, onOpen, onSendSms }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.summary}>
        {thumbnail}
        <View style={styles.details}>
          <FindDetails preview={preview} />
          {species && <SpeciesBadges species={species} />}
        </View>
      </View>
      <Button label={t('finds.open')} onPress={onOpen} />
      <Button variant="secondary" icon="message-text-outline" label={t('finds.sendSms')} onPress={onSendSms} />
    </>
  );
}
