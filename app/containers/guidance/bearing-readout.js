import { BearingReadout } from 'components/guidance/bearing-readout';
import { useBearing } from './use-bearing';

/** The distance and direction from the user to `position`; nothing while the user's position is in doubt. */
export function BearingReadoutContainer({ position, ...props }) {
  const bearing = useBearing(position);
  return bearing && <BearingReadout {...bearing} {...props} />;
}
