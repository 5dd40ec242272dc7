import { createContext, use } from 'react';
import { useDispatch } from 'react-redux';
import { SmsForm } from 'components/sms/sms-form';
import { createSmsBody } from 'helpers/sms/create-sms-body';
import { openSmsComposer } from 'redux-modules/sms';
import { useContacts } from './use-contacts';

/** Holds `{ query, setQuery }` above the form, which a lock unmounts, so that the typed recipient outlasts it. */
export const RecipientQueryContext = createContext(null);

/** `position` may be null. The screen closes once the system composer has opened. */
export function SmsFormContainer({ position, note, messageTitle, notices, onClose }) {
  const dispatch = useDispatch();
  const { contacts, retryContacts } = useContacts();
  const { query, setQuery } = use(RecipientQueryContext);
  const body = position && createSmsBody(position, note);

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
      query={query}
      onQueryChange={setQuery}
      onRetryContacts={retryContacts}
      onSend={sendMessage}
      onBack={onClose}
    />
  );
}
