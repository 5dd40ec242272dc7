import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from 'hooks/use-platform';
import { selectIsForeground } from 'redux-modules/app';
import { reportError } from 'redux-modules/messages';

/**
 * Returns the camera permission's status, or null until it is known. It prompts once and then only checks on each
 * return to the foreground, because on Android the prompt itself backgrounds the app.
 */
export function useCameraPermission() {
  const dispatch = useDispatch();
  const { permissions } = usePlatform();
  const isForeground = useSelector(selectIsForeground);
  const hasRequestedRef = useRef(false);
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isForeground) {
      const queryStatus = hasRequestedRef.current ? permissions.checkPermission : permissions.requestPermission;
      hasRequestedRef.current = true;
      queryStatus('camera').then(setStatus, error => dispatch(reportError(error)));
    }
  }, [dispatch, permissions, isForeground]);

  return status;
}
