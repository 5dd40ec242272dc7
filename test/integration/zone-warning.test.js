import { findZone } from 'helpers/zones/find-zone';
import { signalInterrupted } from 'redux-modules/location';
import { finishRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import { updateSetting } from 'redux-modules/settings';
import {
  acknowledgeZoneWarning,
  findUnacknowledgedZone,
  dismissEntryWarning,
  selectEntryWarningLevel,
  selectZoneStatus
} from 'redux-modules/zones';
import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { offsetPosition } from '../support/routes';
import { createTestDevice, flushPromises } from '../support/test-device';
import { waitForState } from '../support/wait-for-state';

/** Returns the first position south of the elevated sample that is not elevated, within 10 m of the edge. */
function findSouthernEdge() {
  let position = SAMPLE_POSITIONS.elevated;
  while (findZone(position).level === 'elevated') {
    position = offsetPosition(position, { northM: -10 });
  }
  return position;
}

async function launchApp(device = createTestDevice()) {
  const { store, platform } = await device.launchApp();
  const getSummary = () => ({
    status: selectZoneStatus(store.getState()),
    warningLevel: selectEntryWarningLevel(store.getState()),
    vibrationCount: device.deviceState.get('vibrationCount', 0)
  });
  function jumpTo(position) {
    platform.location.jumpTo(position);
    return getSummary();
  }
  return { device, store, clock: platform.clock, getSummary, jumpTo };
}

describe('zone entry warning', () => {
  it('warns once per higher level from elevated upwards, even with the layer hidden', async () => {
    const { store, jumpTo } = await launchApp();
    store.dispatch(updateSetting('zonesVisible', false));
    const sampleNames = ['clear', 'low', 'elevated', 'elevated', 'high', 'prohibited', 'abroad'];
    expect(sampleNames.map(name => jumpTo(SAMPLE_POSITIONS[name]))).toEqual([
      { status: 'clear', warningLevel: null, vibrationCount: 0 },
      { status: 'low', warningLevel: null, vibrationCount: 0 },
      { status: 'elevated', warningLevel: 'elevated', vibrationCount: 1 },
      { status: 'elevated', warningLevel: 'elevated', vibrationCount: 1 },
      { status: 'high', warningLevel: 'high', vibrationCount: 2 },
      { status: 'prohibited', warningLevel: 'prohibited', vibrationCount: 3 },
      { status: 'noData', warningLevel: null, vibrationCount: 3 }
    ]);
  });

  it('does not repeat along an edge, and warns again after a 400 m departure', async () => {
    const { store, jumpTo } = await launchApp();
    const edgePosition = findSouthernEdge();
    const jumpNorthOfEdge = northM => jumpTo(offsetPosition(edgePosition, { northM }));
    jumpNorthOfEdge(-100);
    jumpNorthOfEdge(20);
    store.dispatch(dismissEntryWarning());
    [-20, -250, -20].forEach(northM => {
      expect(jumpNorthOfEdge(northM).status).toBe('low');
      expect(jumpNorthOfEdge(20)).toEqual({ status: 'elevated', warningLevel: null, vibrationCount: 1 });
    });
    jumpNorthOfEdge(-400);
    expect(jumpNorthOfEdge(20)).toEqual({ status: 'elevated', warningLevel: 'elevated', vibrationCount: 2 });
  });

  it('warns again after an unobserved move of over 5 km within contaminated land', async () => {
    const { clock, jumpTo } = await launchApp();
    jumpTo(SAMPLE_POSITIONS.high);
    clock.advanceWallTime(3600000);
    expect(jumpTo(offsetPosition(SAMPLE_POSITIONS.high, { northM: 900 })).vibrationCount).toBe(1);
    clock.advanceWallTime(86400000);
    expect(jumpTo(SAMPLE_POSITIONS.elevated)).toMatchObject({ warningLevel: 'elevated', vibrationCount: 2 });
  });

  it('reports an unknown status without a current position, and does not repeat after a signal gap', async () => {
    const { store, jumpTo, getSummary } = await launchApp();
    expect(getSummary().status).toBe('unknown');
    jumpTo(SAMPLE_POSITIONS.high);
    store.dispatch(signalInterrupted('lost'));
    expect(getSummary()).toEqual({ status: 'unknown', warningLevel: 'high', vibrationCount: 1 });
    expect(jumpTo(SAMPLE_POSITIONS.high)).toEqual({ status: 'high', warningLevel: 'high', vibrationCount: 1 });
  });

  it('warns at launch at the elevated level only when the app was last used at another level', async () => {
    const device = createTestDevice();
    const warningLevels = [];
    for (const sampleName of ['elevated', 'elevated', 'clear', 'elevated', 'elevated', 'high', 'high']) {
      warningLevels.push((await launchApp(device)).jumpTo(SAMPLE_POSITIONS[sampleName]).warningLevel);
      await flushPromises();
    }
    expect(warningLevels).toEqual([null, null, null, 'elevated', null, 'high', 'high']);
  });

  it.each(['before', 'after'])('warns once when a walk starts %s the first position at that level', async order => {
    const { store, jumpTo, getSummary } = await launchApp();
    const steps = [() => store.dispatch(startRecording()), () => jumpTo(SAMPLE_POSITIONS.elevated)];
    (order === 'before' ? steps : steps.reverse()).forEach(runStep => runStep());
    expect(getSummary()).toEqual({ status: 'elevated', warningLevel: 'elevated', vibrationCount: 1 });
  });
});

describe('zone save warning', () => {
  const listInterruptingLevels = store =>
    Object.values(SAMPLE_POSITIONS).flatMap(position => store.dispatch(findUnacknowledgedZone(position))?.level ?? []);

  it('interrupts once per walk and level, across a kill', async () => {
    const { device, store: firstStore, jumpTo } = await launchApp();
    jumpTo(SAMPLE_POSITIONS.elevated);
    firstStore.dispatch(startRecording());
    expect(listInterruptingLevels(firstStore)).toEqual(['elevated', 'high', 'prohibited']);
    firstStore.dispatch(acknowledgeZoneWarning('elevated'));
    await flushPromises();

    const { store } = await launchApp(device);
    expect(listInterruptingLevels(store)).toEqual(['high', 'prohibited']);
    store.dispatch(finishRecording(''));
    await waitForState(store, state => !selectActiveTrack(state));
    store.dispatch(startRecording());
    expect(listInterruptingLevels(store)).toEqual(['elevated', 'high', 'prohibited']);
  });

  it('interrupts again after 12 hours when no track is recorded', async () => {
    const { store, clock } = await launchApp();
    store.dispatch(acknowledgeZoneWarning('high'));
    clock.advanceWallTime(11 * 3600000);
    expect(listInterruptingLevels(store)).not.toContain('high');
    clock.advanceWallTime(3600000);
    expect(listInterruptingLevels(store)).toContain('high');
  });
});
