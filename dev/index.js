import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';
import { Buffer } from 'buffer';
import { createRoot } from 'react-dom/client';
import { startApp } from '../app/main';
import { createBrowserPlatform } from './create-browser-platform';
import { createDeviceState } from './device-state';
import { DevicePanel } from './panel';
import { applyRequestedReset } from './reset-device';
import { connectAutoWalk } from './simulation/connect-auto-walk';
import { createGpsSimulator } from './simulation/create-gps-simulator';
import { connectTextScale } from './simulation/text-scale';
import { createClockStandIn } from './stand-ins/clock';
import { createNavigationStandIn } from './stand-ins/navigation';

globalThis.Buffer = Buffer;
await applyRequestedReset();

const deviceState = createDeviceState(JSON.parse(localStorage.getItem('device-state')), values =>
  localStorage.setItem('device-state', JSON.stringify(values))
);
const clock = createClockStandIn(deviceState);
const gps = createGpsSimulator({ deviceState, clock });
const navigationStandIn = createNavigationStandIn();
const { navigation, backHandler, rootElement } = navigationStandIn;
const pressHardwareBack = () => navigationStandIn.pressHardwareBack() || deviceState.set('isBackgrounded', true);
const platform = createBrowserPlatform({ deviceState, clock, gps, navigation, backHandler });

createRoot(document.getElementById('phone')).render(rootElement);
connectTextScale(deviceState);

/** Everything that the panel and the browser tests drive. */
const device = { deviceState, gps, platform, pressHardwareBack, app: await startApp(platform) };

if (device.app.store) {
  connectAutoWalk(device);
}
createRoot(document.getElementById('panel')).render(<DevicePanel device={device} />);
window.device = device;
