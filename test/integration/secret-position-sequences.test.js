import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { SCREENS } from 'config/screens';
import { computeDistance } from 'helpers/geo/compute-distance';
import { selectIsEditorOpen } from 'redux-modules/find-editor';
import { editDraft } from 'redux-modules/find-editor/draft';
import { selectCurrentPosition } from 'redux-modules/location';
import { releaseCamera, viewportChanged } from 'redux-modules/map';
import { saveQuickFind } from 'redux-modules/quick-find';
import { finishRecording, resumeRecording, startRecording } from 'redux-modules/recording';
import { disableProtection } from 'redux-modules/secrets/protection';
import { lockSecrets } from 'redux-modules/secrets/session';
import { unlockWithRecoveryCode } from 'redux-modules/secrets/unlock';
import { openSmsScreen } from 'redux-modules/sms';
import { openTrack } from 'redux-modules/tracks';
import { openNewFind } from '../support/finds';
import { pressText, renderApp, runStep } from '../support/rendered-app';
import { createStraightRoute, offsetPosition } from '../support/routes';
import { backgroundAndReturn, installProtection, readDiskBytes, RECOVERY_CODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { feedSections } from '../support/tracks';
import { createViewport } from '../support/viewports';
import { saveVoiceWaypoint } from '../support/voice-waypoints';
import { waitForState } from '../support/wait-for-state';

const SEED = 20270108;
const RUN_COUNT = Number(process.env.SEQUENCE_RUN_COUNT ?? 3);

const HOME = { lat: 54.5, lon: 27.1 };
const SITES = [
  { lat: 54.31371, lon: 26.91731 },
  { lat: 54.32593, lon: 26.88157 }
];

const POSITION_PATTERN = /(54\.3\d{3,})\D{1,20}(26\.\d{4,})|(26\.\d{4,})\D{1,20}(54\.3\d{3,})/g;

function listTextPositions(text) {
  return [...text.matchAll(POSITION_PATTERN)].map(match => ({
    lat: Number(match[1] ?? match[4]),
    lon: Number(match[2] ?? match[3])
  }));
}

/** Finds a latitude followed by a longitude as SQLite's big-endian doubles, or as a document's little-endian ones. */
function listBinaryPositions(bytes) {
  const positions = [];
  for (const [prefix, offset, readMethod] of [
    ['404b', 0, 'readDoubleBE'],
    ['4b40', -6, 'readDoubleLE']
  ]) {
    for (let index = 8; (index = bytes.indexOf(prefix, index + 1, 'hex')) > 0 && index < bytes.length - 16;) {
      positions.push({ lat: bytes[readMethod](index + offset), lon: bytes[readMethod](index + offset + 8) });
    }
  }
  return positions.filter(({ lon }) => lon > 26 && lon < 27);
}

/** Returns the names of the outputs that hold a position near one of `secretSites`. */
function listLeakingOutputs({ app, device, secretSites }) {
  const diskBytes = readDiskBytes(device);
  const unfinishedLats = app.database
    .execute("SELECT lat FROM track_points JOIN tracks ON trackId = id WHERE state != 'finished'")
    .map(point => point.lat);
  const listJsonPositions = value =>
    listTextPositions(JSON.stringify(value, (key, member) => (key === '_owner' ? undefined : member)));
  const listProps = type => screen.UNSAFE_queryAllByType(type).map(({ props: { children, ...props } }) => props);
  const positionsByOutput = {
    renderedTree: listJsonPositions(screen.toJSON()),
    mapSources: listJsonPositions(listProps('GeoJSONSource').filter(({ id }) => !/overview|zone|village/.test(id))),
    camera: listJsonPositions(listProps('Camera')),
    store: listJsonPositions(app.store.getState()),
    smsDraft: listJsonPositions(device.deviceState.get('smsDraft')),
    widgetSummary: listJsonPositions(device.deviceState.get('widgetSummary')),
    disk: [...listTextPositions(diskBytes.toString('latin1')), ...listBinaryPositions(diskBytes)].filter(
      ({ lat }) => !unfinishedLats.includes(lat)
    )
  };
  const isSecret = position =>
    [...secretSites].some(site => computeDistance(site, position) < SECRET_FIND_RADIUS_M - 10);
  return Object.keys(positionsByOutput).filter(name => positionsByOutput[name].some(isSecret));
}

/** Opens each track, pans the map beside each site and starts an SMS, as a borrower would. Resolves to the leaks. */
async function inspectAsBorrower(model) {
  const { database, pressHardwareBack, router, store } = model.app;
  const steps = [
    () => model.app.journal.runExclusive(() => {}),
    ...[SCREENS.finds, SCREENS.tracks, SCREENS.map].map(screenName => () => router.selectTab(screenName)),
    ...database.execute('SELECT id FROM tracks').map(
      ({ id }) =>
        () =>
          store.dispatch(openTrack(id))
    ),
    ...SITES.map(
      site => () => store.dispatch(viewportChanged(createViewport(offsetPosition(site, { eastM: 400 }), 13)))
    ),
    () => void store.dispatch(openSmsScreen()),
    pressHardwareBack
  ];
  const outputNames = new Set();
  for (const step of steps) {
    await runStep(step);
    listLeakingOutputs(model).forEach(name => outputNames.add(name));
  }
  return [...outputNames];
}

/** What a forager does at a site. */
const SITE_OPERATIONS = {
  async saveSecretFind({ app, secretSites }, site) {
    await runStep(() => void openNewFind(app, selectCurrentPosition(app.store.getState())));
    await runStep(() => app.store.dispatch(editDraft({ speciesId: 'boletus_edulis', isSecret: true })));
    await pressText('Save');
    await runStep(() => waitForState(app.store, state => !selectIsEditorOpen(state)));
    secretSites.add(site);
  },
  async saveDefaultFind({ app, secretSites }, site) {
    if (secretSites.has(site)) {
      expect(await runStep(() => app.store.dispatch(saveQuickFind({ speciesId: 'lepista_nuda' })))).toBe(true);
    }
  },
  saveVoiceNote: ({ app }, site) => runStep(() => saveVoiceWaypoint(app, site, 'audio')),
  standStill: ({ app }, site) => runStep(() => feedSections(app, site, { durationSec: 720 })),
  unlockJournal: ({ app }) => runStep(() => app.store.dispatch(unlockWithRecoveryCode(RECOVERY_CODE))),
  lockJournal: ({ app }) => runStep(() => app.store.dispatch(lockSecrets())),
  finishTrack: ({ app }) => runStep(() => app.store.dispatch(finishRecording()))
};

async function restartApp(model) {
  model.app.platform.clock.advanceWallTime(3600000);
  screen.unmount();
  model.app = await renderApp(model.device);
}

function reopenApp({ app }) {
  app.deviceState.set('isBackgrounded', true);
  app.platform.clock.advanceWallTime(3600000);
  backgroundAndReturn(app);
}

/** How the phone gets from a site into a borrower's hands. */
const DEPARTURES = {
  restartApp,
  reopenIndoors: model => runStep(() => reopenApp(model)),
  async reopenWithWeakSignal(model) {
    await runStep(() => reopenApp(model));
    await runStep(() =>
      model.app.platform.location.feedRoute(
        createStraightRoute(HOME, { durationSec: 10 }).map(fix => ({ ...fix, accuracyM: 120 }))
      )
    );
  },
  driveHome: ({ app }) =>
    runStep(() => {
      app.platform.location.jumpTo(HOME);
      feedSections(app, HOME, { durationSec: 660 });
      app.store.dispatch(lockSecrets());
    }),
  loseKeychain(model) {
    model.device.deviceState.set('keychain', {});
    return restartApp(model);
  }
};

async function runVisit(model, { site, isRecorded, operationNames, departureName }) {
  const { platform, store } = model.app;
  const start = offsetPosition(site, { northM: -300 });
  await runStep(() => platform.location.jumpTo(start));
  if (isRecorded) {
    await runStep(() => store.dispatch(startRecording()));
    await runStep(() => store.dispatch(resumeRecording()));
  }
  await runStep(() => {
    feedSections(model.app, start, { northM: 300 }, { durationSec: 10 });
    store.dispatch(viewportChanged(createViewport(site, 17)));
    store.dispatch(releaseCamera());
  });
  for (const name of operationNames) {
    await SITE_OPERATIONS[name](model, site);
  }
  await DEPARTURES[departureName](model);
}

async function createModel() {
  const device = createTestDevice();
  const app = await renderApp(device);
  await runStep(() => installProtection(app));
  return { device, app, secretSites: new Set() };
}

const visitArbitrary = fc.record({
  site: fc.constantFrom(...SITES),
  isRecorded: fc.constantFrom(true, true, false),
  operationNames: fc.array(fc.constantFrom(...Object.keys(SITE_OPERATIONS), 'saveSecretFind'), {
    minLength: 2,
    maxLength: 6
  }),
  departureName: fc.constantFrom(...Object.keys(DEPARTURES))
});

describe('a position near a secret find', () => {
  it('is found by the search while unlocked, and on disk without protection', async () => {
    const model = await createModel();
    const operationNames = ['saveSecretFind', 'saveVoiceNote', 'finishTrack'];
    await runVisit(model, { site: SITES[0], isRecorded: true, operationNames, departureName: 'driveHome' });
    expect(await inspectAsBorrower(model)).toEqual([]);
    await SITE_OPERATIONS.unlockJournal(model);
    expect(await inspectAsBorrower(model)).toEqual(expect.arrayContaining(['renderedTree', 'mapSources', 'store']));
    await runStep(() => model.app.store.dispatch(disableProtection()));
    expect(listLeakingOutputs(model)).toContain('disk');
  });

  it(
    'is in no output while locked and away, over random walks, revisits, stops and restarts',
    async () => {
      const property = fc.asyncProperty(fc.array(visitArbitrary, { minLength: 4, maxLength: 5 }), async visits => {
        const model = await createModel();
        for (const [visitIndex, visit] of visits.entries()) {
          await runVisit(model, visit);
          expect({ visitIndex, leaks: await inspectAsBorrower(model) }).toEqual({ visitIndex, leaks: [] });
        }
        screen.unmount();
        model.device.dispose();
      });
      await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
    },
    RUN_COUNT * 90000
  );
});
