import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Toast } from 'components/common/toast';
import { dismissMessage, selectMessage } from 'redux-modules/messages';

const BASE_DURATION_MS = 1500;
const DURATION_PER_CHARACTER_MS = 80;
const DURATION_PER_ACTION_MS = 3000;

/** Returns the current message as `{ text, actions }`, or null, and dismisses it once it has had time to be read. */
export function useMessage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const message = useSelector(selectMessage);
  const text = message && t(message.key, message.values);

  const actions = (message?.actions ?? []).map(({ labelKey, action }) => ({
    label: t(labelKey),
    onPress() {
      dispatch(dismissMessage());
      dispatch(action);
    }
  }));

  useEffect(() => {
    if (message) {
      const timeoutId = setTimeout(
        () => dispatch(dismissMessage()),
        BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * text.length + DURATION_PER_ACTION_MS * actions.length
      );
      return () => clearTimeout(timeoutId);
    }
  }, [dispatch, message, text, actions.length]);

  return message && { text, actions };
}

export function MessageContainer({ placement }) {
  const message = useMessage();
  return message && <Toast {...message} placement={placement} />;
}
