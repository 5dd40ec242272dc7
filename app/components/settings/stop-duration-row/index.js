import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from 'components/common/icon-button';
import { Row } from 'components/common/row';
import { Text } from 'components/common/text';
import styles from './styles';

const MIN_STOP_MINUTES = 5;
const MAX_STOP_MINUTES = 30;
const STEP_MINUTES = 5;

export function StopDurationRow({ stopMinutes, onChange }) {
  const { t } = useTranslation();
  return (
    <Row icon="timer-outline" title={t('settings.stopDuration')} subtitle={t('settings.stopDurationHint')}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          color="accent"
          isRepeatable
          label={t('settings.decreaseStopDuration')}
          disabled={stopMinutes <= MIN_STOP_MINUTES}
          onPress={() => onChange(stopMinutes - STEP_MINUTES)}
        />
        <Text variant="strong" isCentered aria-live="polite" style={styles.value}>
          {t('settings.minutes', { count: stopMinutes })}
        </Text>
        <IconButton
          icon="plus"
          color="accent"
          isRepeatable
          label={t('settings.increaseStopDuration')}
          disabled={stopMinutes >= MAX_STOP_MINUTES}
          onPress={() => onChange(stopMinutes + STEP_MINUTES)}
        />
      </View>
    </Row>
  );
}
