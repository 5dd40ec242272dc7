import { CurrentPositionSmsContainer } from './current-position-sms';
import { FindSmsContainer } from './find-sms';
import { PointSmsContainer } from './point-sms';

/** Sends the find `findId`, or `position`, or without either the current position. */
export function SmsContainer({ findId, position, onClose }) {
  if (findId) {
    return <FindSmsContainer findId={findId} onClose={onClose} />;
  }
  return position ? (
    <PointSmsContainer position={position} onClose={onClose} />
  ) : (
    <CurrentPositionSmsContainer onClose={onClose} />
  );
}
