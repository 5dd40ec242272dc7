import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { formatMinutes } from 'helpers/dates/format-clock';
import { usePlatform } from 'hooks/use-platform';
import styles from './styles';

const TICK_INTERVAL_MS = 250;

/** Counts down to the monotonic time `endMs`. */
export function LockoutCountdown({ endMs }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const [nowMs, setNowMs] = useState(clock.getMonotonicTimeMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(clock.getMonotonicTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);

  return (
    <View style={styles.countdown}>
      <Icon name="timer-lock-outline" color="danger" size={48} />
      <Text role="alert" variant="strong" color="danger" isCentered>
        {t('secrets.unlockErrors.lockedOut')}
      </Text>
      <Text role="timer" variant="headline">
        {formatMinutes(Math.max(0, Math.ceil((endMs - nowMs) / 1000)))}
      </Text>
    </View>
  );
}
