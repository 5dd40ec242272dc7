import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Toast } from 'components/common/toast';
import { dismissMessage, selectMessage } from 'redux-modules/messages';

const BASE_DURATION_MS = 1500;
const DURATION_PER_CHARACTER_MS = 80;

export function MessageContainer({ isAtTop }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const message = useSelector(selectMessage);
  const text = message && t(message.key, message.values);

  useEffect(() => {
    if (message) {
      const timeoutId = setTimeout(
        () => dispatch(dismissMessage()),
        BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * text.length
      );
      return () => clearTimeout(timeoutId);
    }
  }, [dispatch, message, text]);

  return message && <Toast text={text} isAtTop={isAtTop} />;
}
