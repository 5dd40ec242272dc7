import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from 'hooks/use-platform';

/** Calls `onBack` on Android's back action, in a screen that the router pushes with `popStackOnPress: false`. */
export function useHardwareBack(onBack) {
  const { navigation } = usePlatform();
  const handleButtonPress = useEffectEvent(({ buttonId }) => buttonId === 'RNN.hardwareBackButton' && onBack());
  useEffect(() => {
    const subscription = navigation.events().registerNavigationButtonPressedListener(event => handleButtonPress(event));
    return () => subscription.remove();
  }, [navigation]);
}
