import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { ErrorBoundary } from 'components/common/error-boundary';
import { SCREENS } from 'config/screens';
import { MessageContainer } from 'containers/message';
import { usePlatform } from 'hooks/use-platform';
import { ScreenContext } from 'hooks/use-screen';
import { useTouchBlocker } from 'hooks/use-touch-blocker';
import { selectActiveScreenName } from 'redux-modules/app';

/** Renders a screen's container with its error boundary and messages, and gives it `onClose(result)`. */
export function ScreenHost({ Container, screenName, componentId, onResult, ...props }) {
  const { navigation } = usePlatform();
  const isVisible = useSelector(state => selectActiveScreenName(state) === screenName);
  const [closeRequest, setCloseRequest] = useState(null);
  const handledRequestRef = useRef(null);
  const closeScreen = useCallback((result = null) => setCloseRequest(request => request ?? { result }), []);

  // The screen that a closed one exposes is new under the finger. A first appearance is blocked from its mount.
  const blockTouches = useTouchBlocker();
  const hasAppearedRef = useRef(false);
  useLayoutEffect(() => {
    if (isVisible && hasAppearedRef.current) {
      blockTouches();
    }
    hasAppearedRef.current ||= isVisible;
  }, [isVisible, blockTouches]);

  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    function changeSheetCount(difference) {
      setSheetCount(count => count + difference);
      blockTouches();
    }
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [blockTouches]);
  const hasSheet = sheetCount > 0;
  const [previewSheetHeight, setPreviewSheetHeight] = useState(0);
  const screen = useMemo(
    () => ({ isVisible, hasSheet, registerSheet, previewSheetHeight, setPreviewSheetHeight }),
    [isVisible, hasSheet, registerSheet, previewSheetHeight]
  );
  // The map and pocket mode draw messages in their own layouts.
  const hasMessageSlot = screenName === SCREENS.pocketMode || (screenName === SCREENS.map && !hasSheet);

  // `pop` removes the top of the stack, so a lower screen waits until it is on top.
  useEffect(() => {
    if (closeRequest && isVisible && !handledRequestRef.current) {
      handledRequestRef.current = closeRequest;
      navigation.pop(componentId).finally(() => onResult(closeRequest.result));
    }
  }, [closeRequest, isVisible, navigation, componentId, onResult]);

  // The system back action pops the screen without `closeScreen`.
  useEffect(() => () => onResult?.(handledRequestRef.current?.result ?? null), [onResult]);

  return (
    <ScreenContext value={screen}>
      <ErrorBoundary onBack={onResult && closeScreen}>
        <Portal.Host>
          <Container {...props} onClose={closeScreen} />
        </Portal.Host>
      </ErrorBoundary>
      {isVisible && !hasMessageSlot && <MessageContainer placement={hasSheet ? 'top' : 'bottom'} />}
    </ScreenContext>
  );
}
