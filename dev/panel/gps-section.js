import { useState } from 'react';
import { formatCoordinates } from 'helpers/geo/format-coordinates';
import { DEFAULT_REPLAY_SPEED } from '../simulation/create-gps-simulator';
import { INTERFERENCE_KINDS } from '../simulation/interference';
import { SAMPLE_POSITIONS } from '../simulation/sample-positions';
import { loadWalkFile, playReturnWalk, playStop, playWalk, selectBuiltInWalk } from '../simulation/walk-commands';
import { DeviceCheckbox, DeviceSelect, PanelSection, useDevice, useDeviceValue } from './controls';

function GpsStatus() {
  const { gps } = useDevice();
  const [position] = useDeviceValue('position');
  const [routeIndex] = useDeviceValue('routeIndex', 0);
  const progress = routeIndex < gps.getRouteLength() ? `fix ${routeIndex} of ${gps.getRouteLength()}` : 'standing';
  return (
    <p>
      {formatCoordinates(position ?? gps.getPosition())}; {progress}
    </p>
  );
}

function WalkFileInput() {
  const device = useDevice();
  const [fileName] = useDeviceValue('walkFileName');
  const [errorMessage, setErrorMessage] = useState(null);

  async function loadFile({ target: input }) {
    const [file] = input.files;
    try {
      await loadWalkFile(device, file);
      device.deviceState.set('isAutoWalkEnabled', true);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`${file.name}: ${error.message}`);
    }
    // Lets the same file be chosen again.
    input.value = '';
  }

  return (
    <>
      <label>
        GPX/CSV
        <input aria-label="GPX or CSV file" type="file" accept=".gpx,.csv,.tsv,.txt" onChange={loadFile} />
      </label>
      {errorMessage && <pre role="alert">{errorMessage}</pre>}
      {fileName && (
        <p>
          Loaded {fileName}. <button onClick={() => selectBuiltInWalk(device)}>Use the built-in walk</button>
        </p>
      )}
    </>
  );
}

export function GpsSection() {
  const device = useDevice();
  const [speed, setSpeed] = useDeviceValue('replaySpeed', DEFAULT_REPLAY_SPEED);
  const [fileName] = useDeviceValue('walkFileName');

  /** The next Record must not undo a position that was chosen here. */
  function overrideAutoWalk(command) {
    device.deviceState.set('isAutoWalkEnabled', false);
    command(device);
  }

  return (
    <PanelSection title="GPS">
      <GpsStatus />
      <button onClick={() => playWalk(device)}>{fileName ? 'Play the file' : 'Play the built-in walk'}</button>
      <button onClick={() => playReturnWalk(device)}>Walk back</button>
      <button onClick={() => overrideAutoWalk(playStop)}>Stand still</button>
      <label>
        Speed
        <input type="range" min={1} max={100} value={speed} onChange={event => setSpeed(Number(event.target.value))} />
        {speed}×
      </label>
      <DeviceSelect name="gpsSignal" label="Signal" options={['good', 'weak', 'lost', 'disabled']} />
      <DeviceSelect name="gpsInterference" label="Disturb GPS (60 km off)" options={['off', ...INTERFERENCE_KINDS]} />
      <DeviceCheckbox name="isAutoWalkEnabled" label="Record starts the walk, and Return walks it back" defaultValue />
      <WalkFileInput />
      <p>Jump to a zone level:</p>
      {Object.entries(SAMPLE_POSITIONS).map(([level, position]) => (
        <button key={level} onClick={() => overrideAutoWalk(({ gps }) => gps.jumpTo(position))}>
          {level}
        </button>
      ))}
    </PanelSection>
  );
}
