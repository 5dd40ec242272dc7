import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from 'components/common/icon';
import { constrainFrame, moveCorner } from 'helpers/map/selection-frame';
import styles from './styles';

const CORNERS = [
  { name: 'topLeft', edges: ['left', 'top'], icon: 'arrow-top-left-bottom-right' },
  { name: 'topRight', edges: ['right', 'top'], icon: 'arrow-top-right-bottom-left' },
  { name: 'bottomLeft', edges: ['left', 'bottom'], icon: 'arrow-top-right-bottom-left' },
  { name: 'bottomRight', edges: ['right', 'bottom'], icon: 'arrow-top-left-bottom-right' }
];

function CornerHandle({ corner: { name, edges, icon }, frame, viewSize, onChange }) {
  const { t } = useTranslation();
  const dragStartRef = useRef(null);
  // The handle moves under the finger, so the offset is measured in window coordinates.
  const panGesture = usePanGesture({
    minDistance: 0,
    onBegin({ absoluteX, absoluteY }) {
      dragStartRef.current = { frame, absoluteX, absoluteY };
    },
    onUpdate({ absoluteX, absoluteY }) {
      const start = dragStartRef.current;
      const offset = { x: absoluteX - start.absoluteX, y: absoluteY - start.absoluteY };
      onChange(constrainFrame(moveCorner(start.frame, edges, offset), viewSize));
    }
  });
  const position = { left: viewSize.width / 2 + frame[edges[0]], top: viewSize.height / 2 + frame[edges[1]] };
  return (
    <View style={[styles.handlePosition, position]}>
      <GestureDetector gesture={panGesture}>
        <View accessible role="img" aria-label={t(`region.corners.${name}`)} style={styles.handle}>
          <View style={styles.handleDisc}>
            <Icon name={icon} color="onAccent" size={20} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

/** A rectangle with draggable corners over a map. Every other touch reaches the map, which moves under it. */
export function SelectionFrame({ frame, isInvalid, onChange }) {
  const [viewSize, setViewSize] = useState(null);

  function updateViewSize({ nativeEvent: { layout } }) {
    if (layout.height > 0) {
      setViewSize(layout);
      onChange(constrainFrame(frame, layout));
    }
  }

  const insets = viewSize && {
    borderLeftWidth: viewSize.width / 2 + frame.left,
    borderTopWidth: viewSize.height / 2 + frame.top,
    borderRightWidth: viewSize.width / 2 - frame.right,
    borderBottomWidth: viewSize.height / 2 - frame.bottom
  };
  return (
    <View style={styles.overlay} onLayout={updateViewSize}>
      {viewSize && (
        <>
          <View style={[styles.backdrop, insets]}>
            <View style={[styles.frame, isInvalid && styles.invalidFrame]} />
          </View>
          {CORNERS.map(corner => (
            <CornerHandle key={corner.name} corner={corner} frame={frame} viewSize={viewSize} onChange={onChange} />
          ))}
        </>
      )}
    </View>
  );
}
