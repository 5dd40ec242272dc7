import { useDispatch } from 'react-redux';
import { SmsForm } from 'components/sms/sms-form';
import { createSmsBody } from 'helpers/sms/create-sms-body';
import { openSmsComposer } from 'redux-modules/sms';
import { useContacts } from './use-contacts';

/** `position` may be null. The screen closes once the system composer has opened. */
export function SmsFormContainer({ position, messageTitle, notices, onClose }) {
  const dispatch = useDispatch();
  const { contacts, retryContacts } = useContacts();
  const body = position && createSmsBody(position);

  async function sendMessage(phoneNumber) {
    if (await dispatch(openSmsComposer({ phoneNumber, body }))) {
      onClose();
    }
  }

  return (
    <SmsForm
      messageTitle={messageTitle}
      body={body}
      notices={notices}
      contacts={contacts}
      onRetryContacts={retryContacts}
      onSend={sendMessage}
      onBack={onClose}
    />
  );
}
