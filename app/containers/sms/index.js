import { useState } from 'react';
import { CurrentPositionSmsContainer } from './current-position-sms';
import { FindSmsContainer } from './find-sms';
import { PointSmsContainer } from './point-sms';
import { RecipientQueryContext } from './sms-form';

/** Sends the find `findId`, or `position`, or without either the current position. */
export function SmsContainer({ findId, position, onClose }) {
  const [query, setQuery] = useState('');
  return (
    <RecipientQueryContext value={{ query, setQuery }}>
      {findId && <FindSmsContainer findId={findId} onClose={onClose} />}
      {!findId && position && <PointSmsContainer position={position} onClose={onClose} />}
      {!findId && !position && <CurrentPositionSmsContainer onClose={onClose} />}
    </RecipientQueryContext>
  );
}
