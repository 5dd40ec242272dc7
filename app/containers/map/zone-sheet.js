import { useMemo } from 'react';
import { ZoneSheet } from 'components/zones/zone-sheet';
import { findNearestZone } from 'helpers/zones/find-nearest-zone';
import { findZone } from 'helpers/zones/find-zone';
import { getZoneStatus } from 'helpers/zones/get-zone-status';

export function ZoneSheetContainer({ position, onDismiss }) {
  const zone = findZone(position);
  const nearest = useMemo(() => (zone ? null : findNearestZone(position)), [zone, position]);
  return <ZoneSheet status={getZoneStatus(position, zone)} zone={zone} nearest={nearest} onDismiss={onDismiss} />;
}
