import { isAnyOf } from '@reduxjs/toolkit';
import { buildSummary } from 'helpers/widgets/build-summary';
import { selectIsForeground } from 'redux-modules/app';
import { appBackgrounded, appForegrounded, appStarted, journalChanged } from 'redux-modules/events';
import { selectActiveTrack, selectIsRecording } from 'redux-modules/recording';
import { selectLanguage } from 'redux-modules/settings';
import { selectSpeciesById } from 'redux-modules/species';
import { countSeasonFinds, readLastFind } from 'storage/finds/find-summary';
import { readFlag, writeFlag } from 'storage/flags';

/** New track points update the summary at most this often. Every other change is written at once. */
export const SUMMARY_THROTTLE_MS = 10000;

const PERMISSION_FLAG = 'liveActivityPermissionRequested';

const isSummaryEvent = isAnyOf(appStarted, appBackgrounded, appForegrounded, journalChanged);

function requiresImmediateWrite(action, state, previousState) {
  const previousLanguage = selectLanguage(previousState);
  return (
    isSummaryEvent(action) ||
    selectActiveTrack(state)?.state !== selectActiveTrack(previousState)?.state ||
    selectActiveTrack(state)?.isDriving !== selectActiveTrack(previousState)?.isDriving ||
    (previousLanguage !== null && previousLanguage !== selectLanguage(state))
  );
}

/** Reads the `finds` table, which never holds a secret find. */
function readSummary(state, track, { database, i18n, platform }) {
  const nowMs = platform.clock.getWallTimeMs();
  const language = selectLanguage(state);
  return buildSummary({
    lastFind: readLastFind(database),
    seasonFindCount: countSeasonFinds(database, nowMs),
    speciesById: selectSpeciesById(state),
    t: i18n.getFixedT(language),
    isForeground: selectIsForeground(state),
    track,
    nowMs,
    language
  });
}

/** Asks once per installation, because on Android every request backgrounds the app and interrupts the track. */
async function requestPermissionOnce({ keyValueStorage, widgets }) {
  if (widgets.isLiveActivityPermissionRequired && !(await readFlag(keyValueStorage, PERMISSION_FLAG))) {
    await writeFlag(keyValueStorage, PERMISSION_FLAG);
    await widgets.requestLiveActivityPermission();
  }
}

export function registerWidgetListeners(startListening) {
  let writtenJson = null;
  let isWriteScheduled = false;
  // A track restored at launch is left out until it is resumed, which ends the live activity of a killed process.
  let hasRecorded = false;

  async function writeSummary({ getState, extra }, { isForced }) {
    const state = getState();
    hasRecorded ||= selectIsRecording(state);
    const summary = readSummary(state, hasRecorded ? selectActiveTrack(state) : null, extra);
    const json = JSON.stringify(summary);
    if (isForced || json !== writtenJson) {
      writtenJson = json;
      await extra.platform.widgets.writeSummary(summary).catch(error => {
        // The widget may still name a find that has become secret, so the next event must write again.
        writtenJson = null;
        throw error;
      });
    }
  }

  startListening({
    predicate: requiresImmediateWrite,
    // In the background the system may have ended the live activity, or the user may have permitted it.
    effect: (action, listenerApi) => writeSummary(listenerApi, { isForced: appForegrounded.match(action) })
  });

  startListening({
    predicate: (action, state, previousState) =>
      !isWriteScheduled && selectIsRecording(state) && selectActiveTrack(state) !== selectActiveTrack(previousState),
    async effect(action, listenerApi) {
      isWriteScheduled = true;
      await listenerApi.delay(SUMMARY_THROTTLE_MS);
      isWriteScheduled = false;
      await writeSummary(listenerApi, { isForced: false });
    }
  });

  startListening({
    predicate: (action, state, previousState) => selectIsRecording(state) && !selectIsRecording(previousState),
    effect: (action, { extra }) => requestPermissionOnce(extra.platform)
  });
}
