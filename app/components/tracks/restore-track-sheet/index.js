import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { TrackStats } from 'components/tracks/track-stats';
import { describeInterruption } from 'helpers/tracks/describe-interruption';
import { MAX_FIX_INTERVAL_MS } from 'helpers/tracks/signal-gap';

/** Shown at launch for an unfinished track. `interruptionSec` is null when it had been paused. */
export function RestoreTrackSheet({ track, interruptionSec, onContinue, onFinish, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('recording.restoreTitle')} onDismiss={onDismiss}>
      <Text>
        {t('recording.restoreBody')}{' '}
        {interruptionSec * 1000 > MAX_FIX_INTERVAL_MS && describeInterruption(interruptionSec, t)}
      </Text>
      <TrackStats track={track} />
      <Button label={t('common.continue')} onPress={onContinue} />
      <Button variant="secondary" label={t('recording.finish')} onPress={onFinish} />
    </Sheet>
  );
}
