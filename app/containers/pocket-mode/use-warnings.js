import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeInterruption } from 'helpers/tracks/describe-interruption';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { useFormatters } from 'hooks/use-formatters';
import { selectLocationStatus } from 'redux-modules/location';
import { selectHasUnsavedChanges, selectInterruptionSec } from 'redux-modules/recording';
import { selectGuidance, selectHasArrived, selectIsGuidanceCurrent } from 'redux-modules/guidance';
import { selectEntryWarningLevel, selectZoneStatus } from 'redux-modules/zones';

/** Returns the texts that explain a vibration or a stalled distance while the map is covered. */
export function useWarnings() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const zoneLevel = useSelector(state => selectEntryWarningLevel(state) ?? selectZoneStatus(state));
  const guidance = useSelector(state => (selectIsGuidanceCurrent(state) ? selectGuidance(state) : null));
  const hasArrived = useSelector(selectHasArrived);
  const locationStatus = useSelector(selectLocationStatus);
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  const interruptionSec = useSelector(selectInterruptionSec);
  return [
    isWarningLevel(zoneLevel) && t(`zones.entryWarnings.${zoneLevel}`),
    guidance?.isOffRoute && t('guidance.notes.offRoute', { distance: formatDistance(guidance.offsetM) }),
    hasArrived && t('guidance.arrived'),
    locationStatus !== 'good' && t(`location.notices.${locationStatus}`),
    hasUnsavedChanges && t('recording.unsaved'),
    interruptionSec !== null && describeInterruption(interruptionSec, t)
  ].filter(Boolean);
}
