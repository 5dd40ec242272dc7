import { useState } from 'react';
import { DeviceContext } from './controls';
import { DemoSection } from './demo-section';
import { GpsSection } from './gps-section';
import { IncomingSection } from './incoming-section';
import { OutboxSection } from './outbox-section';
import { PermissionsSection } from './permissions-section';
import { PhoneSection } from './phone-section';
import { TileServerSection } from './tile-server-section';
import { WidgetsSection } from './widgets-section';

export function DevicePanel({ device }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <DeviceContext value={device}>
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Device
      </button>
      <div className={isOpen ? 'panel-body open' : 'panel-body'}>
        <h1>Simulated device</h1>
        <DemoSection />
        <GpsSection />
        <PhoneSection />
        <PermissionsSection />
        <TileServerSection />
        <WidgetsSection />
        <IncomingSection />
        <OutboxSection />
      </div>
    </DeviceContext>
  );
}
