import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { TOUCH_LOCK_ICON } from 'components/tracks/touch-lock';
import { SCREENS } from 'config/screens';
import { useRouter } from 'hooks/use-router';
import { dismissScreenLockHint, selectIsRecording } from 'redux-modules/recording';

export function TouchLockButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const router = useRouter();
  const isRecording = useSelector(selectIsRecording);

  function openTouchLock() {
    dispatch(dismissScreenLockHint());
    router.pushScreen(SCREENS.touchLock);
  }

  return (
    isRecording && <IconButton isFloating icon={TOUCH_LOCK_ICON} label={t('touchLock.title')} onPress={openTouchLock} />
  );
}
