import { createEmptyFind } from 'helpers/find-editor/draft';
import { normalizeRecoveryCode } from 'helpers/secrets/recovery-code';
import { acceptDisclaimer, showTabs } from 'redux-modules/app';
import { selectIsProtected } from 'redux-modules/secrets';
import { enableProtection } from 'redux-modules/secrets/protection';
import { confirmRecoveryCode } from 'redux-modules/secrets/recovery-code';
import { lockSecrets } from 'redux-modules/secrets/session';
import { openTrack } from 'redux-modules/tracks';
import { WALK_START } from '../simulation/built-in-walk';
import { installDemoRegion } from './install-demo-region';
import { SAMPLE_OUTINGS, SAMPLE_PASSCODE, SAMPLE_RECOVERY_CODE } from './sample-outings';
import { createFinishedTrack, createLoopPoints } from './sample-tracks';

/** Returns 7:30 on the last `[month, day]` that is over. */
function getLastMorning([month, day], nowMs) {
  const getMorning = yearOffset =>
    new Date(new Date(nowMs).getFullYear() + yearOffset, month - 1, day, 7, 30).getTime();
  return getMorning(0) < nowMs - 86400000 ? getMorning(0) : getMorning(-1);
}

async function installOuting({ i18n, journal, platform }, { name, date, finds }, seed) {
  const startedAt = getLastMorning(date, platform.clock.getWallTimeMs());
  const points = createLoopPoints({ origin: WALK_START, startedAt, pointCount: 700 + 83 * seed, seed });
  const track = createFinishedTrack(name[i18n.language], points);
  const trackId = track.id;
  await journal.saveRecords({ tracks: [track] });
  for (const [index, { notes, ...fields }] of finds.entries()) {
    const point = points[Math.floor((points.length * (index + 1)) / (finds.length + 1))];
    const find = { ...createEmptyFind({ ...point, trackId }, point.t), ...fields, notes: notes?.[i18n.language] ?? '' };
    await journal.saveFind(find);
  }
  return trackId;
}

/** Adds the sample journal and region to whatever the app holds. Resolves to whether the sample passcode was set. */
export async function installDemo(device) {
  const { store } = device.app;
  const isSamplePasscodeUsed = !selectIsProtected(store.getState());
  await installDemoRegion(device);
  if (isSamplePasscodeUsed) {
    await store.dispatch(
      enableProtection({
        passcode: SAMPLE_PASSCODE,
        recoveryCode: normalizeRecoveryCode(SAMPLE_RECOVERY_CODE),
        isBiometricsRequested: false
      })
    );
    await store.dispatch(confirmRecoveryCode());
  }
  let trackId;
  for (const [index, outing] of SAMPLE_OUTINGS.entries()) {
    trackId = await installOuting(device.app, outing, index + 1);
  }
  store.dispatch(lockSecrets());
  await store.dispatch(acceptDisclaimer());
  await store.dispatch(showTabs());
  await store.dispatch(openTrack(trackId));
  return isSamplePasscodeUsed;
}
