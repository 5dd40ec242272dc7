import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { ErrorBoundary } from 'components/common/error-boundary';
import { MessageContainer } from 'containers/message';
import { usePlatform } from 'hooks/use-platform';
import { ScreenContext } from 'hooks/use-screen';
import { selectActiveScreenName } from 'redux-modules/app';

/** Renders a screen's container with its error boundary and messages, and gives it `onClose(result)`. */
export function ScreenHost({ Container, screenName, componentId, onResult, ...props }) {
  const { navigation } = usePlatform();
  const isVisible = useSelector(state => selectActiveScreenName(state) === screenName);
  const [closeRequest, setCloseRequest] = useState(null);
  const handledRequestRef = useRef(null);
  const closeScreen = useCallback((result = null) => setCloseRequest(request => request ?? { result }), []);

  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);
  const screen = useMemo(() => ({ isVisible, registerSheet }), [isVisible, registerSheet]);

  // `pop` removes the top of the stack, so a covered screen waits until it is on top.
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
      {isVisible && <MessageContainer isAtTop={sheetCount > 0} />}
    </ScreenContext>
  );
}
