import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styles from './styles';

/**
 * Stacks the controls over a full-bleed `map`, so that none can overlap another. Notices scroll when they do not fit,
 * and tools wrap into further columns. Touches between the controls reach the map.
 * `onClearAreaChange` receives the clear area's `height`, and in `top` and `bottom` the heights above and below it.
 */
export function MapLayout({ map, slots, areNoticesFirst, areControlsHidden, onClearAreaChange }) {
  const insets = useSafeAreaInsets();
  const layoutsRef = useRef({});

  function recordLayout(name, { nativeEvent }) {
    // Hidden controls have no size, and the camera keeps the last one.
    if (nativeEvent.layout.height > 0) {
      layoutsRef.current[name] = nativeEvent.layout;
      const { overlay, clearArea } = layoutsRef.current;
      if (overlay && clearArea) {
        const { y: top, height } = clearArea;
        onClearAreaChange({ top: insets.top + top, height, bottom: insets.bottom + overlay.height - top - height });
      }
    }
  }

  const header = (
    <View style={styles.row}>
      <View style={styles.status}>{slots.status}</View>
      {slots.menu}
    </View>
  );

  return (
    <View style={styles.screen}>
      {map}
      <View
        testID="map-controls"
        style={[styles.overlay, { top: insets.top, bottom: insets.bottom }, areControlsHidden && styles.hidden]}
        onLayout={event => recordLayout('overlay', event)}
      >
        {!areNoticesFirst && header}
        <ScrollView
          persistentScrollbar
          tabIndex={0}
          style={[styles.notices, areNoticesFirst && styles.firstNotices]}
          contentContainerStyle={styles.noticeList}
        >
          {slots.notices}
        </ScrollView>
        {areNoticesFirst && header}
        <View style={styles.clearArea} onLayout={event => recordLayout('clearArea', event)}>
          <View style={styles.leftEdge}>
            <View style={styles.corner}>{slots.topLeft}</View>
            <View style={styles.corner}>
              {slots.bottomLeft}
              <View style={styles.captions}>{slots.captions}</View>
            </View>
          </View>
          <View style={styles.tools}>{slots.tools}</View>
          <View style={styles.message}>{slots.message}</View>
        </View>
        <View style={styles.footer}>
          {slots.panels}
          <View style={[styles.row, styles.actions]}>
            {slots.compactPanel && <View style={styles.compactPanel}>{slots.compactPanel}</View>}
            {slots.actions}
          </View>
        </View>
      </View>
    </View>
  );
}
