import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Stack } from 'components/common/stack';
import { FindDetails } from 'components/finds/find-details';
import styles from './styles';

/** The content of a find's sheet on the map. */
export function FindCard({ preview, thumbnail, advice, onOpen, onSendSms }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.summary}>
        {thumbnail}
        <View style={styles.details}>
          <FindDetails preview={preview} />
        </View>
      </View>
      {advice}
      <Stack isRow>
        <Button variant="secondary" label={t('finds.open')} style={styles.action} onPress={onOpen} />
        <Button
          variant="secondary"
          icon="message-text-outline"
          label="SMS"
          aria-label={t('finds.sendSms')}
          style={styles.action}
          onPress={onSendSms}
        />
      </Stack>
    </>
  );
}
