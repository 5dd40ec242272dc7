import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { FindBadges } from 'components/finds/find-badges';
import { FindDetails } from 'components/finds/find-details';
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
          <FindBadges species={species} scannerConfidence={preview.scannerConfidence} />
        </View>
      </View>
      <Button label={t('finds.open')} onPress={onOpen} />
      <Button variant="secondary" icon="message-text-outline" label={t('finds.sendSms')} onPress={onSendSms} />
    </>
  );
}
