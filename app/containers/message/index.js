import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Toast } from 'components/common/toast';
import { dismissMessage, selectMessage } from 'redux-modules/messages';

const MESSAGE_DURATION_MS = 6000;

export function MessageContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const message = useSelector(selectMessage);

  useEffect(() => {
    if (message) {
      const timeoutId = setTimeout(() => dispatch(dismissMessage()), MESSAGE_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [dispatch, message]);

  return message && <Toast text={t(message.key, message.values)} />;
}
