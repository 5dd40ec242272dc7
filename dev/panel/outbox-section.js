import { useEffect, useRef } from 'react';
import { PanelSection, useDevice, useDeviceValue } from './controls';

const OUTPUT_NAMES = ['smsDraft', 'sharedText'];

/** Scrolls into view on each output, which on a phone would open the composer or the share sheet. */
export function OutboxSection() {
  const { deviceState } = useDevice();
  const [smsDraft] = useDeviceValue('smsDraft');
  const [sharedText] = useDeviceValue('sharedText');
  const sectionRef = useRef(null);

  useEffect(() => {
    const scrollIntoView = () => requestAnimationFrame(() => sectionRef.current.scrollIntoView({ block: 'nearest' }));
    const subscriptions = OUTPUT_NAMES.map(name => deviceState.subscribe(name, scrollIntoView));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [deviceState]);

  return (
    <div ref={sectionRef}>
      <PanelSection title="Outbox">
        <p>{smsDraft ? `SMS draft to ${smsDraft.phoneNumber}:` : 'No SMS draft yet.'}</p>
        {smsDraft && <pre>{smsDraft.body}</pre>}
        <p>{sharedText ? 'Shared card:' : 'No shared card yet.'}</p>
        {sharedText && <pre>{sharedText}</pre>}
      </PanelSection>
    </div>
  );
}
