import { useTranslation } from 'react-i18next';
import { Notice } from 'components/common/notice';
import { formatApproximateDuration } from 'helpers/tracks/describe-interruption';
import { useWallTime } from 'hooks/use-wall-time';

/** Says why there is no position, and how old the one received at `receivedAt` is, unless that is null. */
export function LocationNotice({ status, receivedAt, onEnable }) {
  const { t } = useTranslation();
  const ageSec = Math.max(0, useWallTime(receivedAt !== null) - receivedAt) / 1000;
  const reason = t(`location.notices.${status}`);
  const age = t('location.lastPosition', { age: formatApproximateDuration(ageSec, t) });
  return (
    <Notice
      tone={status === 'searching' ? 'info' : 'warning'}
      icon={status === 'searching' ? 'crosshairs-question' : 'crosshairs-off'}
      text={receivedAt === null ? reason : `${reason} ${age}`}
      actionLabel={t('location.enable')}
      onAction={onEnable}
    />
  );
}
