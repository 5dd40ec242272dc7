import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferError } from 'helpers/transfer/transfer-error';

/**
 * Returns `[runTask, status]`; `status` is for `TransferScreen`. `runTask(operation, step)` passes `operation` the
 * task options `{ onProgress, signal }`, ignores calls while one runs, and cancels it on unmount. With a `step`,
 * `{ label, isCancellable }`, the screen shows its progress. An error other than a TransferError goes to `onError`.
 */
export function useTransferTask(onError) {
  const { t } = useTranslation();
  const controllerRef = useRef(null);
  const [status, setStatus] = useState({});
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(operation, { label, isCancellable = true } = {}) {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus({ label, percent: null, onCancel: isCancellable && (() => controller.abort()) });

    function onProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      setStatus(current => (current.percent >= percent ? current : { ...current, percent }));
    }

    try {
      await operation({ onProgress, signal: controller.signal });
      setStatus({});
    } catch (error) {
      const isRefusal = error instanceof TransferError;
      const errorText = isRefusal && error.code !== 'cancelled' && t(`transfer.errors.${error.code}`, error.values);
      setStatus({ errorText });
      if (!isRefusal) {
        onError(error);
      }
    } finally {
      controllerRef.current = null;
    }
  }

  return [runTask, status];
}
