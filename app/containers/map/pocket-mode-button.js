import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Row } from 'components/common/row';
import { TOUCH_LOCK_ICON } from 'components/pocket-mode';
import { TouchObserver } from 'components/pocket-mode/touch-observer';
import { SCREENS } from 'config/screens';
import { useRouter } from 'hooks/use-router';
import { useScreen } from 'hooks/use-screen';
import { selectIsForeground } from 'redux-modules/app';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { dismissScreenLockHint, selectIsRecording } from 'redux-modules/recording';

const IDLE_TIMEOUT_MS = 60000;

function useOpenPocketMode() {
  const dispatch = useDispatch();
  const router = useRouter();
  return () => {
    dispatch(dismissScreenLockHint());
    router.pushScreen(SCREENS.pocketMode);
  };
}

/** The menu's row, during a recording or any guidance. `onPress` closes the menu. */
export function PocketModeRowContainer({ onPress }) {
  const { t } = useTranslation();
  const openPocketMode = useOpenPocketMode();
  const isAvailable = useSelector(state => selectIsRecording(state) || selectIsGuidanceActive(state));

  function handlePress() {
    onPress();
    openPocketMode();
  }

  return isAvailable && <Row icon={TOUCH_LOCK_ICON} title={t('pocketMode.title')} onPress={handlePress} />;
}

/** Opens pocket mode once `children` have had no touch for `IDLE_TIMEOUT_MS` of a recording without guidance. */
export function PocketModeTimerContainer({ children }) {
  const { isVisible, hasSheet } = useScreen();
  const openPocketMode = useEffectEvent(useOpenPocketMode());
  const [touchCount, setTouchCount] = useState(0);
  const isAllowed = useSelector(
    state => selectIsRecording(state) && selectIsForeground(state) && !selectIsGuidanceActive(state)
  );
  const isTimerRunning = isAllowed && isVisible && !hasSheet;

  useEffect(() => {
    if (isTimerRunning) {
      const timeoutId = setTimeout(() => openPocketMode(), IDLE_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isTimerRunning, touchCount]);

  return <TouchObserver onTouch={() => setTouchCount(count => count + 1)}>{children}</TouchObserver>;
}
