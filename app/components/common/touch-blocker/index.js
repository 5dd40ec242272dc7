import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS, TouchBlockerContext } from 'hooks/use-touch-blocker';
import styles from './styles';

function BlockedArea({ id, frame, testID, onExpire }) {
  useEffect(() => {
    const timeoutId = setTimeout(() => onExpire(id), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [id, onExpire]);
  return <View collapsable={false} testID={testID} style={[styles.area, frame]} />;
}

/** Returns the frame of `element` within `root`, grown by `margin`, or null when the renderer has no layout. */
function measureFrame(element, root, margin) {
  if (!element?.getBoundingClientRect || !root) {
    return null;
  }
  const { left, top, width, height } = element.getBoundingClientRect();
  const origin = root.getBoundingClientRect();
  return {
    left: left - origin.left - margin,
    top: top - origin.top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin
  };
}

/**
 * Provides `useTouchBlocker` to a screen, which starts blocked. A transparent view takes the touches, so the map, text
 * fields and switches are protected like buttons, and assistive technology is not delayed.
 */
export function TouchBlocker({ children }) {
  const rootRef = useRef(null);
  const lastIdRef = useRef(0);
  const [areas, setAreas] = useState([{ id: 0, frame: StyleSheet.absoluteFill, testID: 'changed-area' }]);
  const removeArea = useCallback(id => setAreas(current => current.filter(area => area.id !== id)), []);

  const blockTouches = useCallback((element, margin = 0) => {
    const frame = element === undefined ? StyleSheet.absoluteFill : measureFrame(element, rootRef.current, margin);
    if (frame) {
      lastIdRef.current += 1;
      const area = { id: lastIdRef.current, frame, testID: margin > 0 ? 'pressed-area' : 'changed-area' };
      setAreas(current => [...current, area]);
    }
  }, []);

  return (
    <View ref={rootRef} style={styles.root}>
      <TouchBlockerContext value={blockTouches}>{children}</TouchBlockerContext>
      {areas.map(area => (
        <BlockedArea key={area.id} {...area} onExpire={removeArea} />
      ))}
    </View>
  );
}
