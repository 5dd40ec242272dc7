import { PanelSection, useDeviceValue } from './controls';

export function OutboxSection() {
  const [smsDraft] = useDeviceValue('smsDraft');
  const [sharedText] = useDeviceValue('sharedText');
  return (
    <PanelSection title="Outbox">
      <p>{smsDraft ? `SMS draft to ${smsDraft.phoneNumber}:` : 'No SMS draft yet.'}</p>
      {smsDraft && <pre>{smsDraft.body}</pre>}
      <p>{sharedText ? 'Shared card:' : 'No shared card yet.'}</p>
      {sharedText && <pre>{sharedText}</pre>}
    </PanelSection>
  );
}
