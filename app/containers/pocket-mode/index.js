import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PocketMode } from 'components/pocket-mode';
import { useStartBearing } from 'containers/guidance/use-bearing';
import { useTargetTitle } from 'containers/guidance/use-target-title';
import { computeSunsetTime } from 'helpers/guidance/sunset';
import { formatApproximateDuration } from 'helpers/tracks/describe-interruption';
import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import { useFormatters } from 'hooks/use-formatters';
import { usePlatform } from 'hooks/use-platform';
import { useScreen } from 'hooks/use-screen';
import { useWallTime } from 'hooks/use-wall-time';
import { selectCurrentReading, selectGuidanceStatus, selectIsGuidanceActive } from 'redux-modules/guidance';
import { selectHeadingDeg } from 'redux-modules/heading';
import { selectLastPosition } from 'redux-modules/location';
import { selectActiveTrack, selectIsRecording } from 'redux-modules/recording';
import { selectBatteryPercent } from 'redux-modules/walk-warnings';
import { useNotices } from './use-notices';
import { useSameAgain } from './use-same-again';

function useStatuses(nowMs) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const track = useSelector(selectActiveTrack);
  const percent = useSelector(selectBatteryPercent);
  const position = useSelector(selectLastPosition);
  const sunsetAt = position && computeSunsetTime(position, nowMs);
  const duration = formatApproximateDuration((sunsetAt - nowMs) / 1000, t);
  return [
    track && {
      icon: track.state === 'recording' ? 'record-circle-outline' : 'pause-circle-outline',
      text: `${formatDuration(getTrackDurationSec(track, nowMs))} · ${formatDistance(track.distanceM)}`
    },
    percent !== null && { icon: 'battery-outline', text: t('pocketMode.battery', { percent }) },
    sunsetAt && {
      icon: 'weather-sunset-down',
      text: sunsetAt > nowMs ? t('pocketMode.sunsetIn', { duration }) : t('pocketMode.afterSunset')
    }
  ].filter(Boolean);
}

/** Returns the bearing of the guidance, or else of the straight line to the start of the walk. */
function useTargetBearing() {
  const { t } = useTranslation();
  const title = useTargetTitle();
  const isGuidanceActive = useSelector(selectIsGuidanceActive);
  const reading = useSelector(selectCurrentReading);
  const headingDeg = useSelector(selectHeadingDeg);
  const startBearing = useStartBearing().bearing;
  return isGuidanceActive
    ? reading && { ...reading, headingDeg, title }
    : startBearing && { ...startBearing, title: t('pocketMode.directToStart') };
}

export function PocketModeContainer({ onClose }) {
  const { brightness } = usePlatform();
  const { isVisible } = useScreen();
  const nowMs = useWallTime(true);
  const statuses = useStatuses(nowMs);
  const bearing = useTargetBearing();
  const notices = useNotices(nowMs);
  const { findChoices, zoneNotice } = useSameAgain();
  const isNeeded = useSelector(state => selectIsRecording(state) || selectGuidanceStatus(state) !== 'idle');

  useEffect(() => {
    if (!isNeeded) {
      onClose();
    }
  }, [isNeeded, onClose]);

  useEffect(() => {
    if (isVisible) {
      brightness.setDimmed(true);
      return () => brightness.setDimmed(false);
    }
  }, [brightness, isVisible]);

  return (
    <PocketMode
      statuses={statuses}
      bearing={bearing}
      notices={zoneNotice ? [zoneNotice] : notices}
      findChoices={findChoices}
      onExit={onClose}
    />
  );
}
