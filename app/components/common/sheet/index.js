import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from 'components/common/icon-button';
import { KeyboardInsetView } from 'components/common/keyboard-inset-view';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { useScreen } from 'hooks/use-screen';
import styles from './styles';

const SLIDE_DISTANCE = 120;
const DISMISS_DISTANCE = 50;

const PREVIEW_THEME = { colors: { backdrop: 'transparent' } };

const slideIn = offset => Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: false }).start();

function SheetCard({ title, isPadded, previewRatio, tray, onDismiss, children }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { setPreviewSheetHeight } = useScreen();
  const hasPreview = previewRatio > 0;
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const panGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: event => offset.setValue(Math.max(0, event.translationY)),
    onDeactivate: event => (event.translationY > DISMISS_DISTANCE ? onDismiss() : slideIn(offset))
  });
  useHardwareBack(onDismiss);
  useEffect(() => slideIn(offset), [offset]);
  useEffect(() => (hasPreview ? () => setPreviewSheetHeight(0) : undefined), [hasPreview, setPreviewSheetHeight]);

  return (
    <KeyboardInsetView style={[styles.frame, { paddingTop: insets.top }]}>
      <Touchable role="none" accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onDismiss} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={hasPreview ? event => setPreviewSheetHeight(event.nativeEvent.layout.height) : undefined}
        style={[
          styles.card,
          hasPreview && { maxHeight: (1 - previewRatio) * frame.height },
          { paddingBottom: insets.bottom, transform: [{ translateY: offset }] }
        ]}
      >
        <GestureDetector gesture={panGesture}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
        </GestureDetector>
        <ScrollView
          persistentScrollbar
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isPadded && styles.padded, tray && !isPadded && styles.rowsAboveTray]}
        >
          {children}
        </ScrollView>
        {tray && <View style={styles.tray}>{tray}</View>}
      </Animated.View>
    </KeyboardInsetView>
  );
}

/**
 * The white card that slides up over a screen; it is open while mounted. A swipe down, a tap outside and the system
 * back action call `onDismiss`. Pass `isPadded={false}` for rows. `tray` holds a main action that never scrolls away.
 * A sheet whose effect shows behind it gives the `previewRatio` (0..1) of the screen that stays visible and undimmed.
 */
export function Sheet({ isPadded = true, onDismiss, ...props }) {
  const { t } = useTranslation();
  const { isVisible, registerSheet } = useScreen();
  useLayoutEffect(() => registerSheet(), [registerSheet]);
  return (
    <Portal>
      <Modal
        // A visible Modal consumes Android's back action, also from under another screen.
        visible={isVisible}
        onDismiss={() => onDismiss()}
        overlayAccessibilityLabel={t('common.dismissSheet')}
        theme={props.previewRatio ? PREVIEW_THEME : undefined}
        style={styles.modal}
        contentContainerStyle={styles.frame}
      >
        <SheetCard isPadded={isPadded} onDismiss={onDismiss} {...props} />
      </Modal>
    </Portal>
  );
}
