import { useRef, useState } from 'react';
import { Animated, View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { clamp } from 'helpers/numbers/clamp';
import styles, { THUMB_SIZE } from './styles';
import { useSingleTouch } from './use-single-touch';

/** The share of its travel that the thumb must have covered when it is released. */
const MIN_TRAVEL_RATIO = 0.7;

const MAX_VERTICAL_DRIFT = 90;

/** A thumb that is dragged to the right to call `onSlide`. No pressure, however long, does that. */
export function ExitSlider({ label, onSlide }) {
  const [translation] = useState(() => new Animated.Value(0));
  const [travel, setTravel] = useState(Infinity);
  const isCompleteRef = useRef(false);
  const touchProps = useSingleTouch({
    onActivate: onSlide,
    onMove({ dx, dy }) {
      isCompleteRef.current = dx >= MIN_TRAVEL_RATIO * travel;
      translation.setValue(clamp(dx, 0, travel));
      return Math.abs(dy) <= MAX_VERTICAL_DRIFT;
    },
    onEnd(durationMs) {
      translation.setValue(0);
      if (durationMs !== null && isCompleteRef.current) {
        onSlide();
      }
    }
  });

  return (
    <View style={styles.slider} onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}>
      <Text aria-hidden variant="caption" color="pocketModeText" isCentered selectable={false}>
        {label}
      </Text>
      <Animated.View
        aria-label={label}
        style={[styles.thumb, { transform: [{ translateX: translation }] }]}
        {...touchProps}
      >
        <Icon name="chevron-double-right" color="pocketModeBackground" size={32} />
      </Animated.View>
    </View>
  );
}
