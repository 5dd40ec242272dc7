import { ZoneSheet } from 'components/zones/zone-sheet';
import { findZone } from 'helpers/zones/find-zone';
import { getZoneStatus } from 'helpers/zones/get-zone-status';

export function ZoneSheetContainer({ position, onDismiss }) {
  const zone = findZone(position);
  return <ZoneSheet status={getZoneStatus(position, zone)} zone={zone} onDismiss={onDismiss} />;
}
