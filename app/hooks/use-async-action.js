import { useRef, useState } from 'react';

/** Returns `[runAction, isBusy]`. `runAction(action)` ignores calls while an action runs, and passes errors to `onError`. */
export function useAsyncAction(onError) {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action();
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}
