import { useCallback, useEffect, useRef } from 'react';
import { Portal } from 'react-native-paper';
import { ErrorBoundary } from 'components/common/error-boundary';
import { MessageContainer } from 'containers/message';
import { usePlatform } from 'hooks/use-platform';

/** Renders a screen's container with its error boundary and messages, and gives it `onClose(result)`. */
export function ScreenHost({ Container, screenName, onResult, ...props }) {
  const { navigation } = usePlatform();
  const closeRef = useRef(null);
  const { componentId } = props;

  const closeScreen = useCallback(
    async (result = null) => {
      if (!closeRef.current) {
        closeRef.current = { result };
        await navigation.pop(componentId);
        onResult(result);
      }
    },
    [navigation, componentId, onResult]
  );

  // The system back action pops the screen without `closeScreen`.
  useEffect(() => () => onResult?.(closeRef.current?.result ?? null), [onResult]);

  return (
    <>
      <ErrorBoundary onBack={onResult && (() => closeScreen())}>
        <Portal.Host>
          <Container {...props} onClose={closeScreen} />
        </Portal.Host>
      </ErrorBoundary>
      <MessageContainer screenName={screenName} />
    </>
  );
}
