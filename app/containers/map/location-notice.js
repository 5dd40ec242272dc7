import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { enableLocation, selectLocationStatus } from 'redux-modules/location';

export function LocationNoticeContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectLocationStatus);
  if (status === 'good') {
    return null;
  }
  const isPermissionMissing = status === 'denied' || status === 'approximate';
  return (
    <Notice
      tone={status === 'searching' ? 'info' : 'warning'}
      icon={status === 'searching' ? 'crosshairs-question' : 'crosshairs-off'}
      text={t(`location.notices.${status}`)}
      actionLabel={t('location.enable')}
      onAction={isPermissionMissing ? () => dispatch(enableLocation()) : undefined}
    />
  );
}
