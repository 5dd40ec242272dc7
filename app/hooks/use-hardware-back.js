import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from 'hooks/use-platform';
import { useScreen } from 'hooks/use-screen';

/** Calls `onBack` in place of Android's back action while the screen is visible. The last mounted caller wins. */
export function useHardwareBack(onBack) {
  const { backHandler } = usePlatform();
  const { isVisible } = useScreen();
  const handleBack = useEffectEvent(() => {
    if (isVisible) {
      onBack();
    }
    return isVisible;
  });
  useEffect(() => backHandler.watchPresses(() => handleBack()), [backHandler]);
}
