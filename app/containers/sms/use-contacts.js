import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground } from 'redux-modules/app';
import { enableContacts, loadRecipients } from 'redux-modules/sms';

/** Returns `{ contacts, retryContacts }`. Reloads on each return to the app, where the permission may have changed. */
export function useContacts() {
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);
  const [contacts, setContacts] = useState({ status: 'loading', recipients: [] });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isLatestLoad = true;
    if (isForeground) {
      dispatch(loadRecipients()).then(result => isLatestLoad && setContacts(result));
    }
    return () => {
      isLatestLoad = false;
    };
  }, [dispatch, isForeground, retryCount]);

  return { contacts, retryContacts: () => dispatch(enableContacts()).finally(() => setRetryCount(count => count + 1)) };
}
