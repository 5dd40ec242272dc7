import { useState } from 'react';
import { Animated, Easing, Pressable } from 'react-native';
import { Text } from 'components/common/text';
import styles from './styles';

const HOLD_DURATION_MS = 1000;

/** Screen readers cannot hold a touch, so their activation counts as one. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Fills while it is pressed, and calls `onHold` when full. */
export function HoldButton({ label, onHold }) {
  const [progress] = useState(() => new Animated.Value(0));
  const timing = { toValue: 1, duration: HOLD_DURATION_MS, easing: Easing.linear, useNativeDriver: false };
  return (
    <Pressable
      role="button"
      style={styles.button}
      delayLongPress={HOLD_DURATION_MS}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onHold()}
      onLongPress={() => onHold()}
      onPressIn={() => Animated.timing(progress, timing).start()}
      onPressOut={() => progress.setValue(0)}
    >
      <Animated.View style={[styles.progress, { transform: [{ scaleX: progress }] }]} />
      <Text variant="strong" color="pocketModeText" isCentered selectable={false}>
        {label}
      </Text>
    </Pressable>
  );
}
