import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { openSmsScreen } from 'redux-modules/sms';

/** Never disabled: without a position the screen says why and how to get one. */
export function SmsButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <IconButton
      isFloating
      icon="message-text-outline"
      label={t('sms.sendMyPosition')}
      onPress={() => dispatch(openSmsScreen())}
    />
  );
}
