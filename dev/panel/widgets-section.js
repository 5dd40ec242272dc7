import { PanelSection, useDevice, useDeviceValue } from './controls';
import { sendToApp } from '../stand-ins/incoming';

const PHRASES_BY_SHORTCUT = { startTrack: 'Start track', stopTrack: 'Stop track', markFind: 'Mark find here' };

const formatRecording = ({ status, distance, elapsedTime, hint }) =>
  `${status} · ${distance} · ${elapsedTime}\n${hint}`;

export function WidgetsSection() {
  const { deviceState } = useDevice();
  const [summary] = useDeviceValue('widgetSummary', null);
  return (
    <PanelSection title="Voice shortcuts and widgets">
      {Object.entries(PHRASES_BY_SHORTCUT).map(([shortcutId, phrase]) => (
        <button key={shortcutId} onClick={() => sendToApp(deviceState, 'shortcut', shortcutId)}>
          Say “{phrase}”
        </button>
      ))}
      {summary && (
        <>
          <p>Home-screen widget</p>
          <pre data-testid="widget">{`${summary.seasonCount}\n${summary.lastFind}`}</pre>
          <p>Live activity</p>
          <pre data-testid="live-activity">{summary.recording ? formatRecording(summary.recording) : 'None'}</pre>
        </>
      )}
    </PanelSection>
  );
}
