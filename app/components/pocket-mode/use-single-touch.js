import { useRef } from 'react';

/** Screen readers can neither hold nor drag a touch, so their activation counts as the whole gesture. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * Returns the props of a view that tracks one finger. Clothing touches the screen at several points, so a second touch
 * anywhere cancels the gesture, as does `onMove({ dx, dy })` returning false.
 * `onEnd(durationMs)` follows each `onStart`, with null for a cancelled gesture. The duration comes from the events' own
 * times, which a busy JavaScript thread does not stretch.
 */
export function useSingleTouch({ onStart, onMove, onEnd, onActivate }) {
  const originRef = useRef(null);

  function endGesture(releaseTimestamp = null) {
    const origin = originRef.current;
    if (origin) {
      originRef.current = null;
      onEnd(releaseTimestamp === null ? null : releaseTimestamp - origin.timestamp);
    }
  }

  function checkTouch({ nativeEvent: { pageX, pageY, touches } }) {
    const origin = originRef.current;
    if (origin && (touches.length > 1 || !onMove({ dx: pageX - origin.pageX, dy: pageY - origin.pageY }))) {
      endGesture();
    }
  }

  return {
    accessible: true,
    role: 'button',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: () => onActivate(),
    onAccessibilityTap: () => onActivate(),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, timestamp } }) {
      originRef.current = { pageX, pageY, timestamp };
      onStart?.();
    },
    onResponderStart: checkTouch,
    onResponderMove: checkTouch,
    onResponderRelease: ({ nativeEvent }) => endGesture(nativeEvent.timestamp),
    onResponderTerminate: () => endGesture()
  };
}
