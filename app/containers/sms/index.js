import { CurrentPositionSmsContainer } from './current-position-sms';
import { PointSmsContainer } from './point-sms';

export function SmsContainer({ position, onClose }) {
  return position ? (
    <PointSmsContainer position={position} onClose={onClose} />
  ) : (
    <CurrentPositionSmsContainer onClose={onClose} />
  );
}
