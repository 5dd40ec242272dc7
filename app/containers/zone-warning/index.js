import { useDispatch, useSelector } from 'react-redux';
import { ZoneWarningSheet } from 'components/zones/zone-warning-sheet';
import { selectSpeciesById } from 'redux-modules/species';
import { acknowledgeZoneWarning } from 'redux-modules/zones';

/** The warning that interrupts a save. Confirming it acknowledges the level of `zone` for this walk. */
export function ZoneWarningContainer({ zone, speciesId, onConfirm, onCancel }) {
  const dispatch = useDispatch();
  const caesiumUptake = useSelector(state => selectSpeciesById(state)[speciesId]?.caesiumUptake ?? null);

  function confirmWarning() {
    dispatch(acknowledgeZoneWarning(zone.level));
    onConfirm();
  }

  return <ZoneWarningSheet zone={zone} caesiumUptake={caesiumUptake} onConfirm={confirmWarning} onCancel={onCancel} />;
}
