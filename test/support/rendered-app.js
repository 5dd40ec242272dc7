import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startApp } from '../../app/main';
import { createNavigationStandIn } from '../../dev/stand-ins/navigation';
import { flushPromises } from './test-device';

/** Host components, so that each source's data and the camera's state appear in the rendered tree. */
const MAP_COMPONENTS = Object.fromEntries(
  ['MapView', 'Camera', 'GeoJSONSource', 'VectorSource', 'RasterSource', 'Layer', 'Images'].map(name => [name, name])
);

/** Runs `operation` and the renders that it causes, and resolves to its result. */
export async function runStep(operation) {
  let result;
  await act(async () => {
    result = await operation();
    await flushPromises();
  });
  await act(flushPromises);
  return result;
}

/** Starts the whole app, screens included, past onboarding. */
export async function renderApp(device) {
  const { navigation, backHandler, pressHardwareBack, rootElement } = createNavigationStandIn();
  device.deviceState.set('flag:disclaimerAccepted', 'true');
  const app = await device.startProcess(startApp, { navigation, backHandler, mapComponents: MAP_COMPONENTS });
  // Lists and listeners also update from timers, between steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(rootElement);
  return { ...app, pressHardwareBack };
}

/** Presses the last element with `text`, which is the one in the top screen. */
export function pressText(text) {
  return runStep(() => void fireEvent.press(screen.getAllByText(text).at(-1)));
}
