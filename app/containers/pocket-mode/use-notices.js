import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useStartBearing } from 'containers/guidance/use-bearing';
import { useWalkWarning } from 'containers/guidance/use-walk-warning';
import { useMessage } from 'containers/message';
import { describeInterruption, formatApproximateDuration } from 'helpers/tracks/describe-interruption';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { useFormatters } from 'hooks/use-formatters';
import {
  isStartTarget,
  selectCurrentReading,
  selectGuidanceStatus,
  selectGuidanceTarget
} from 'redux-modules/guidance';
import { selectCurrentPosition, selectLastPosition, selectLocationStatus } from 'redux-modules/location';
import { selectHasUnsavedChanges, selectInterruptionSec } from 'redux-modules/recording';
import { selectEntryWarningLevel, selectZoneStatus } from 'redux-modules/zones';

function useGuidanceText() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const status = useSelector(selectGuidanceStatus);
  const target = useSelector(selectGuidanceTarget);
  const reading = useSelector(selectCurrentReading);
  const { isAtStart } = useStartBearing();
  if (status === 'idle') {
    return isAtStart && t('recording.atStart');
  }
  if (status === 'arrived' || status === 'suspended') {
    return t(isStartTarget(target.type) ? `guidance.${status}` : `goHere.${status}`);
  }
  return (
    ['offTrack', 'gap'].includes(reading?.ground) &&
    t(`guidance.notes.${reading.ground}`, { distance: formatDistance(reading.offsetM) })
  );
}

function useLocationText(nowMs) {
  const { t } = useTranslation();
  const status = useSelector(selectLocationStatus);
  const stalePosition = useSelector(state => (selectCurrentPosition(state) ? null : selectLastPosition(state)));
  const age = stalePosition && formatApproximateDuration(Math.max(0, nowMs - stalePosition.receivedAt) / 1000, t);
  const texts = [t(`location.notices.${status}`), age && t('location.lastPosition', { age })];
  return status !== 'good' && texts.filter(Boolean).join(' ');
}

/** Returns what explains a vibration or a missing arrow while the map is not on screen, newest kinds first. */
export function useNotices(nowMs) {
  const { t } = useTranslation();
  const message = useMessage();
  const walkWarning = useWalkWarning();
  const zoneLevel = useSelector(state => selectEntryWarningLevel(state) ?? selectZoneStatus(state));
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  const interruptionSec = useSelector(selectInterruptionSec);
  return [
    { key: 'message', icon: 'information-outline', ...message },
    { key: 'walk', ...walkWarning },
    { key: 'guidance', icon: 'navigation-variant-outline', text: useGuidanceText() },
    { key: 'zone', icon: 'radioactive', text: isWarningLevel(zoneLevel) && t(`zones.entryWarnings.${zoneLevel}`) },
    { key: 'location', icon: 'crosshairs-off', text: useLocationText(nowMs) },
    { key: 'unsaved', text: hasUnsavedChanges && t('recording.unsaved') },
    { key: 'interruption', text: interruptionSec !== null && describeInterruption(interruptionSec, t) }
  ].filter(notice => notice.text);
}
