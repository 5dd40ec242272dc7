import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { ZoneWarningSheet } from 'components/zones/zone-warning-sheet';
import { findZone } from 'helpers/zones/find-zone';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { selectSpeciesById } from 'redux-modules/species';
import { acknowledgeZoneWarning } from 'redux-modules/zones';

/** `speciesId` is null for a custom name. */
const useCaesiumUptake = speciesId => useSelector(state => selectSpeciesById(state)[speciesId]?.caesiumUptake ?? null);

/** The warning that interrupts a save. Confirming it acknowledges the level of `zone` for this walk. */
export function ZoneWarningContainer({ zone, speciesId, onConfirm, onCancel }) {
  const dispatch = useDispatch();
  const caesiumUptake = useCaesiumUptake(speciesId);

  function confirmWarning() {
    dispatch(acknowledgeZoneWarning(zone.level));
    onConfirm();
  }

  return <ZoneWarningSheet zone={zone} caesiumUptake={caesiumUptake} onConfirm={confirmWarning} onCancel={onCancel} />;
}

/** The same warning without the interruption. Renders nothing below 'elevated' or when `position` is null. */
export function ZoneNoticeContainer({ position, speciesId }) {
  const { t } = useTranslation();
  const caesiumUptake = useCaesiumUptake(speciesId);
  const level = position && findZone(position)?.level;
  if (!isWarningLevel(level)) {
    return null;
  }
  const warning = t(`zones.findWarnings.${level}`);
  return (
    <Notice
      tone={level === 'elevated' ? 'warning' : 'danger'}
      icon="radioactive"
      text={caesiumUptake ? `${warning} ${t(`zones.uptake.${caesiumUptake}`)}` : warning}
    />
  );
}
