import { useSelector } from 'react-redux';
import { selectLocationStatus } from 'redux-modules/location';
import { selectHasRecordingNotice } from 'redux-modules/recording';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { selectEntryWarningLevel } from 'redux-modules/zones';
import { LocationNoticeContainer } from './location-notice';
import { RecordingNoticeContainer } from './recording-notice';
import { RegionNoticeContainer } from './region-notice';
import { ZoneStatusContainer } from './zone-status';

/** A denied permission can be permanent, so it does not displace the region's notice. */
const selectIsRegionNoticeDeferred = state =>
  !['good', 'denied'].includes(selectLocationStatus(state)) ||
  selectEntryWarningLevel(state) !== null ||
  selectHasRecordingNotice(state) ||
  selectIsGuidanceActive(state);

/** The region's notice waits for the more urgent ones; together they would cover the position on a small phone. */
export function NoticesContainer() {
  const isRegionNoticeDeferred = useSelector(selectIsRegionNoticeDeferred);
  return (
    <>
      <ZoneStatusContainer />
      <LocationNoticeContainer />
      <RecordingNoticeContainer />
      {!isRegionNoticeDeferred && <RegionNoticeContainer />}
    </>
  );
}
