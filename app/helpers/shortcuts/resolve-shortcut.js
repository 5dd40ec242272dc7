/** Location statuses under which waiting produces no accurate fix. */
const UNAVAILABLE_STATUSES = ['denied', 'approximate', 'disabled'];

function resolveStartTrack({ trackState, locationStatus, hasPosition }) {
  if (UNAVAILABLE_STATUSES.includes(locationStatus)) {
    return { outcome: 'refused', messageKey: 'shortcuts.locationRequired' };
  }
  if (trackState === 'recording') {
    return { outcome: 'accepted', messageKey: 'shortcuts.alreadyRecording' };
  }
  return {
    outcome: 'accepted',
    messageKey: hasPosition ? 'shortcuts.recording' : 'shortcuts.recordingWithoutPosition'
  };
}

function resolveStopTrack({ trackState }) {
  return trackState ? { outcome: 'accepted' } : { outcome: 'refused', messageKey: 'shortcuts.nothingToStop' };
}

function resolveMarkFind({ locationStatus, hasPosition }) {
  if (UNAVAILABLE_STATUSES.includes(locationStatus)) {
    return { outcome: 'refused', messageKey: 'shortcuts.locationRequired' };
  }
  return hasPosition ? { outcome: 'accepted' } : { outcome: 'pending', messageKey: 'shortcuts.waitingForPosition' };
}

const RESOLVERS = { startTrack: resolveStartTrack, stopTrack: resolveStopTrack, markFind: resolveMarkFind };

/** The identifiers in ios/Baravik/Shortcuts.swift and Android's res/xml/shortcuts.xml. */
export const SHORTCUT_IDS = Object.keys(RESOLVERS);

/**
 * Returns `{ outcome, messageKey }`, where `outcome` is 'accepted', 'refused' or 'pending' and `messageKey` is optional.
 * A pending shortcut is resolved again when `context` changes.
 */
export function resolveShortcut(shortcutId, context) {
  return context.isOnboarded
    ? RESOLVERS[shortcutId](context)
    : { outcome: 'refused', messageKey: 'shortcuts.finishOnboarding' };
}
