import { useLayoutEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_SLOP, useTouchBlocker } from 'hooks/use-touch-blocker';
import styles from './styles';

// Shared by all screens, because the two taps of a double tap may reach different ones.
let previousTap = null;

/**
 * Returns false for the second tap of a double tap. It compares the events' own times, so it also rejects a tap that
 * was queued while JavaScript was busy, before any area could be blocked.
 */
function acceptTap({ pageX, pageY, timeStamp, timestamp = timeStamp } = {}, isRepeatable) {
  const isSecondTap =
    previousTap !== null &&
    timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_SLOP;
  if (!isSecondTap && !isRepeatable) {
    previousTap = { pageX, pageY, timestamp };
  }
  return !isSecondTap;
}

/**
 * A button-role pressable that shows its pressed state and discards the second tap of a double tap, whatever is under
 * the finger by then. `onPress` receives no event.
 * @param {string} [props.meaning] Usually the label. When it appears or changes, the control ignores touches briefly.
 *   List rows have none, so that a list scrolls while it loads.
 * @param {boolean} [props.isRepeatable] Takes fast taps, as a keypad digit or a stepper must.
 */
export function Touchable({ meaning, isRepeatable, style, onPress, ...props }) {
  const elementRef = useRef(null);
  const blockTouches = useTouchBlocker();

  useLayoutEffect(() => {
    if (meaning) {
      blockTouches(elementRef.current);
    }
  }, [meaning, blockTouches]);

  function handlePress(event) {
    if (acceptTap(event?.nativeEvent, isRepeatable)) {
      if (!isRepeatable) {
        blockTouches(elementRef.current, DOUBLE_TAP_SLOP);
      }
      onPress?.();
    }
  }

  return (
    <Pressable
      ref={elementRef}
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}
