import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { OutsideLabel } from 'components/region/outside-label';
import { SCREENS } from 'config/screens';
import { useRouter } from 'hooks/use-router';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { selectLocationStatus } from 'redux-modules/location';
import { selectActiveTrack } from 'redux-modules/recording';
import { dismissRegionNotice, selectFailureNotice, selectRegionNotice } from 'redux-modules/region';
import { selectEntryWarningLevel } from 'redux-modules/zones';

/** A denied permission can be permanent, so it does not count. */
const selectHasUrgentContent = state =>
  !['good', 'denied'].includes(selectLocationStatus(state)) ||
  selectEntryWarningLevel(state) !== null ||
  selectActiveTrack(state) !== null ||
  selectIsGuidanceActive(state);

/** During a walk or beside a more urgent notice, only a failure keeps its full form, and 'outside' becomes a label. */
export function RegionNoticeContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const router = useRouter();
  const notice = useSelector(selectRegionNotice);
  const isCompact = useSelector(selectHasUrgentContent);
  const isFailure = useSelector(selectFailureNotice) !== null;
  if (!notice || (isCompact && !isFailure)) {
    return notice === 'outside' && <OutsideLabel />;
  }
  return (
    <Notice
      tone={isFailure ? 'warning' : 'info'}
      icon="map-outline"
      text={t(`region.notices.${notice}`)}
      actionLabel={t('region.title')}
      onAction={() => router.pushScreen(SCREENS.offlineRegion, { isInitiallyPicking: notice === 'outside' })}
      onDismiss={notice === 'partial' ? undefined : () => dispatch(dismissRegionNotice())}
    />
  );
}
