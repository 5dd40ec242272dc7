import { TILE_SERVER_FAULTS } from '../tile-server/faults';
import { DeviceSelect, PanelSection } from './controls';

export function TileServerSection() {
  return (
    <PanelSection title="Network">
      <DeviceSelect name="tileServer" label="Tile server" options={['working', ...Object.keys(TILE_SERVER_FAULTS)]} />
    </PanelSection>
  );
}
