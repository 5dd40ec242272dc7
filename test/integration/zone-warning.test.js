import { findZone } from 'helpers/zones/find-zone';
import { signalInterrupted } from 'redux-modules/location';
import { updateSetting } from 'redux-modules/settings';
import { dismissEntryWarning, selectEntryWarningLevel, selectZoneStatus } from 'redux-modules/zones';
import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { offsetPosition } from '../support/routes';
import { createTestDevice } from '../support/test-device';

/** Returns the first position south of the elevated sample that is not elevated, within 10 m of the edge. */
function findSouthernEdge() {
  let position = SAMPLE_POSITIONS.elevated;
  while (findZone(position).level === 'elevated') {
    position = offsetPosition(position, { northM: -10 });
  }
  return position;
}

async function launchApp() {
  const device = createTestDevice();
  const { store, platform } = await device.launchApp();
  const getSummary = () => ({
    status: selectZoneStatus(store.getState()),
    warningLevel: selectEntryWarningLevel(store.getState()),
    vibrationCount: device.deviceState.get('vibrationCount', 0)
  });
  function emitFix(fix) {
    platform.location.emitFix(fix);
    return getSummary();
  }
  return { store, clock: platform.clock, getSummary, emitFix };
}

describe('zone entry warning', () => {
  it('warns once per higher level from elevated upwards, even with the layer hidden', async () => {
    const { store, emitFix } = await launchApp();
    store.dispatch(updateSetting('zonesVisible', false));
    const sampleNames = ['clear', 'low', 'elevated', 'elevated', 'high', 'prohibited', 'elevated', 'abroad'];
    expect(sampleNames.map(name => emitFix(SAMPLE_POSITIONS[name]))).toEqual([
      { status: 'clear', warningLevel: null, vibrationCount: 0 },
      { status: 'low', warningLevel: null, vibrationCount: 0 },
      { status: 'elevated', warningLevel: 'elevated', vibrationCount: 1 },
      { status: 'elevated', warningLevel: 'elevated', vibrationCount: 1 },
      { status: 'high', warningLevel: 'high', vibrationCount: 2 },
      { status: 'prohibited', warningLevel: 'prohibited', vibrationCount: 3 },
      { status: 'elevated', warningLevel: null, vibrationCount: 3 },
      { status: 'noData', warningLevel: null, vibrationCount: 3 }
    ]);
  });

  it('does not repeat along an edge, and warns again after a 400 m departure', async () => {
    const { store, emitFix } = await launchApp();
    const edgePosition = findSouthernEdge();
    const emitFixAt = northM => emitFix(offsetPosition(edgePosition, { northM }));
    emitFixAt(20);
    store.dispatch(dismissEntryWarning());
    [-20, -250, -20].forEach(northM => {
      expect(emitFixAt(northM).status).toBe('low');
      expect(emitFixAt(20)).toEqual({ status: 'elevated', warningLevel: null, vibrationCount: 1 });
    });
    emitFixAt(-400);
    expect(emitFixAt(20)).toEqual({ status: 'elevated', warningLevel: 'elevated', vibrationCount: 2 });
  });

  it('warns again after an unobserved move of over 5 km within contaminated land', async () => {
    const { clock, emitFix } = await launchApp();
    emitFix(SAMPLE_POSITIONS.high);
    clock.advanceWallTime(3600000);
    expect(emitFix(offsetPosition(SAMPLE_POSITIONS.high, { northM: 900 })).vibrationCount).toBe(1);
    clock.advanceWallTime(86400000);
    expect(emitFix(SAMPLE_POSITIONS.elevated)).toMatchObject({ warningLevel: 'elevated', vibrationCount: 2 });
  });

  it('reports an unknown status without a current position, and does not repeat after a signal gap', async () => {
    const { store, emitFix, getSummary } = await launchApp();
    expect(emitFix({ ...SAMPLE_POSITIONS.clear, accuracyM: 2000 }).status).toBe('unknown');
    emitFix(SAMPLE_POSITIONS.high);
    store.dispatch(signalInterrupted('lost'));
    expect(getSummary()).toEqual({ status: 'unknown', warningLevel: 'high', vibrationCount: 1 });
    emitFix({ ...SAMPLE_POSITIONS.clear, accuracyM: 2000 });
    expect(emitFix(SAMPLE_POSITIONS.high)).toEqual({ status: 'high', warningLevel: 'high', vibrationCount: 1 });
  });
});
