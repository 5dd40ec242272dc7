import { WalkWarning } from 'components/guidance/walk-warning';
import { useWalkWarning } from 'containers/guidance/use-walk-warning';

export function WalkWarningContainer() {
  const warning = useWalkWarning();
  return warning && <WalkWarning {...warning} />;
}
