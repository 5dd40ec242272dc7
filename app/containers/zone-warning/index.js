import { useSelector } from 'react-redux';
import { ZoneWarningSheet } from 'components/zones/zone-warning-sheet';
import { selectSpeciesById } from 'redux-modules/species';

/** `speciesId` is null for a custom name. */
export function ZoneWarningContainer({ speciesId, ...props }) {
  const caesiumUptake = useSelector(state => selectSpeciesById(state)[speciesId]?.caesiumUptake ?? null);
  return <ZoneWarningSheet caesiumUptake={caesiumUptake} {...props} />;
}
