import { SCREENS } from 'config/screens';

const TAB_SCREENS = [SCREENS.map, SCREENS.finds, SCREENS.tracks, SCREENS.settings];

/** Location statuses under which waiting produces no accurate fix. */
const UNAVAILABLE_STATUSES = ['denied', 'approximate', 'disabled'];

function resolveStartTrack({ trackState, locationStatus, hasPosition }) {
  if (UNAVAILABLE_STATUSES.includes(locationStatus)) {
    return { messageKey: 'shortcuts.locationRequired' };
  }
  if (trackState === 'recording') {
    return { messageKey: 'shortcuts.alreadyRecording' };
  }
  const command = trackState === 'paused' ? 'resumeRecording' : 'startRecording';
  return { command, messageKey: hasPosition ? 'shortcuts.recording' : 'shortcuts.recordingWithoutPosition' };
}

function resolveStopTrack({ trackState, isTabVisible }) {
  if (!trackState) {
    return { messageKey: 'shortcuts.nothingToStop' };
  }
  return isTabVisible ? { command: 'requestStop' } : { command: 'requestStop', messageKey: 'shortcuts.saveOnMap' };
}

function resolveMarkFind({ screenName, isTabVisible, locationStatus, hasPosition }) {
  // Any other screen may be, or may cover, an editor with unsaved input.
  if (!isTabVisible && screenName !== SCREENS.pocketMode) {
    return { messageKey: 'shortcuts.closeScreenFirst' };
  }
  if (UNAVAILABLE_STATUSES.includes(locationStatus)) {
    return { messageKey: 'shortcuts.locationRequired' };
  }
  return hasPosition ? { command: 'addFindHere' } : { isPending: true, messageKey: 'shortcuts.waitingForPosition' };
}

const RESOLVERS = { startTrack: resolveStartTrack, stopTrack: resolveStopTrack, markFind: resolveMarkFind };

/** The identifiers in ios/Baravik/Shortcuts.swift and Android's res/xml/shortcuts.xml. */
export const SHORTCUT_IDS = Object.keys(RESOLVERS);

/**
 * Returns the response to a shortcut: any of `{ command, messageKey, shouldShowMap, isPending }`. A pending shortcut is
 * resolved again when `context` changes.
 */
export function resolveShortcut(shortcutId, context) {
  if (context.screenName === SCREENS.onboarding) {
    return { messageKey: 'shortcuts.finishOnboarding' };
  }
  const isTabVisible = TAB_SCREENS.includes(context.screenName);
  return { shouldShowMap: isTabVisible, ...RESOLVERS[shortcutId]({ ...context, isTabVisible }) };
}
