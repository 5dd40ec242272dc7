import { useState } from 'react';
import { useAsyncAction } from 'hooks/use-async-action';
import { installDemo } from '../demo/install-demo';
import { SAMPLE_PASSCODE, SAMPLE_RECOVERY_CODE } from '../demo/sample-outings';
import { useDevice, useDeviceValue } from './controls';

export function DemoSection() {
  const device = useDevice();
  const [demo, setDemo] = useDeviceValue('demo');
  const [error, setError] = useState(null);
  const [runAction, isBusy] = useAsyncAction(setError);
  const loadDemo = () => runAction(async () => setDemo({ isSamplePasscodeUsed: await installDemo(device) }));

  if (demo) {
    return (
      <section aria-label="Demo">
        <h2>Demo loaded</h2>
        {demo.isSamplePasscodeUsed ? (
          <p>
            The lock button shows its secret finds. Passcode: <strong>{SAMPLE_PASSCODE}</strong>.<br />
            Recovery code: {SAMPLE_RECOVERY_CODE}.
          </p>
        ) : (
          <p>Its secret finds open with the passcode that you had already set.</p>
        )}
      </section>
    );
  }
  return (
    <section aria-label="Demo">
      <button className="primary" disabled={isBusy} onClick={loadDemo}>
        {isBusy ? 'Loading…' : 'Load demo'}
      </button>
      <p>
        {error ? `Failed: ${error.message}` : 'Installs a sample journal with secret finds, and an offline region.'}
      </p>
    </section>
  );
}
