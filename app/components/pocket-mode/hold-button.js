import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, View } from 'react-native';
import { Text } from 'components/common/text';
import styles from './styles';
import { useSingleTouch } from './use-single-touch';

/** A touch counts only if it is released within this range. A stride is shorter, and steady pressure is longer. */
const MIN_HOLD_MS = 1000;
const MAX_HOLD_MS = 2500;

const MAX_DRIFT = 24;

function HoldProgress() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const timing = { toValue: 1, duration: MIN_HOLD_MS, easing: Easing.linear, useNativeDriver: false };
    Animated.timing(progress, timing).start();
    return () => progress.stopAnimation();
  }, [progress]);
  return <Animated.View style={[styles.progress, { transform: [{ scaleX: progress }] }]} />;
}

/** Fills while it is held, then asks for the release that calls `onHold`. */
export function HoldButton({ label, children, onHold }) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState('idle');
  const isHeld = phase !== 'idle';
  const touchProps = useSingleTouch({
    onActivate: onHold,
    onStart: () => setPhase('filling'),
    onMove: ({ dx, dy }) => Math.hypot(dx, dy) <= MAX_DRIFT,
    onEnd(durationMs) {
      setPhase('idle');
      if (durationMs >= MIN_HOLD_MS && durationMs <= MAX_HOLD_MS) {
        onHold();
      }
    }
  });

  useEffect(() => {
    if (isHeld) {
      const readyTimeoutId = setTimeout(() => setPhase('ready'), MIN_HOLD_MS);
      const expiryTimeoutId = setTimeout(() => setPhase('idle'), MAX_HOLD_MS);
      return () => {
        clearTimeout(readyTimeoutId);
        clearTimeout(expiryTimeoutId);
      };
    }
  }, [isHeld]);

  return (
    <View aria-label={label} style={styles.button} {...touchProps}>
      {isHeld && <HoldProgress />}
      {children}
      <Text
        variant={children ? 'label' : 'caption'}
        color="pocketModeText"
        isCentered
        selectable={false}
        numberOfLines={children ? 1 : undefined}
      >
        {label}
      </Text>
      {phase === 'ready' && (
        <View style={styles.releasePrompt}>
          <Text variant="label" color="pocketModeBackground" isCentered selectable={false}>
            {t('pocketMode.release')}
          </Text>
        </View>
      )}
    </View>
  );
}
