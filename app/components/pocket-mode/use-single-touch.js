import { useRef } from 'react';

/** Screen readers can neither hold nor drag a touch, so their activation counts as the whole gesture. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * Returns the props of a view that tracks one finger. Fabric touches the screen at several points, so a second touch
 * anywhere cancels the gesture, as does `onMove({ dx, dy })` returning false. `onEnd(isReleased)` follows each `onStart`.
 */
export function useSingleTouch({ onStart, onMove, onEnd, onActivate }) {
  const originRef = useRef(null);

  function endGesture(isReleased) {
    if (originRef.current) {
      originRef.current = null;
      onEnd(isReleased);
    }
  }

  function checkTouch({ nativeEvent: { pageX, pageY, touches } }) {
    const origin = originRef.current;
    if (origin && (touches.length > 1 || !onMove({ dx: pageX - origin.pageX, dy: pageY - origin.pageY }))) {
      endGesture(false);
    }
  }

  return {
    accessible: true,
    role: 'button',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: () => onActivate(),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      originRef.current = { pageX, pageY };
      onStart?.();
    },
    onResponderStart: checkTouch,
    onResponderMove: checkTouch,
    onResponderRelease: () => endGesture(true),
    onResponderTerminate: () => endGesture(false)
  };
}
