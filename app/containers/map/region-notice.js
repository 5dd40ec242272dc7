import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { SCREENS } from 'config/screens';
import { useRouter } from 'hooks/use-router';
import { dismissRegionNotice, selectRegionNotice } from 'redux-modules/region';

export function RegionNoticeContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const router = useRouter();
  const notice = useSelector(selectRegionNotice);
  return (
    notice && (
      <Notice
        icon="map-outline"
        text={t(`region.notices.${notice}`)}
        actionLabel={t('region.title')}
        onAction={() => router.pushScreen(SCREENS.offlineRegion, { isInitiallyPicking: notice === 'outside' })}
        onDismiss={() => dispatch(dismissRegionNotice())}
      />
    )
  );
}
