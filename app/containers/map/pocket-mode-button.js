import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { TOUCH_LOCK_ICON } from 'components/pocket-mode';
import { SCREENS } from 'config/screens';
import { useRouter } from 'hooks/use-router';
import { dismissScreenLockHint, selectIsRecording } from 'redux-modules/recording';

export function PocketModeButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const router = useRouter();
  const isRecording = useSelector(selectIsRecording);

  function openPocketMode() {
    dispatch(dismissScreenLockHint());
    router.pushScreen(SCREENS.pocketMode);
  }

  return (
    isRecording && (
      <IconButton isFloating icon={TOUCH_LOCK_ICON} label={t('pocketMode.title')} onPress={openPocketMode} />
    )
  );
}
