import { SHORTCUT_IDS } from 'helpers/shortcuts/resolve-shortcut';
import { ANDROID_SOURCE_DIRECTORY, findCaptures, readText } from './project-files';

const ID_PATTERNS_BY_PATH = {
  [`${ANDROID_SOURCE_DIRECTORY}/res/xml/shortcuts.xml`]: /name="shortcutId" android:value="(\w+)"/g,
  'ios/Baravik/Shortcuts.swift': /kind: "shortcut", payload: "(\w+)"/g
};

/** JavaScript ignores an unknown shortcut, so a mismatch would fail without an error on the phone. */
export function checkShortcuts() {
  const expectedIds = SHORTCUT_IDS.join(', ');
  return Object.entries(ID_PATTERNS_BY_PATH).flatMap(([filePath, pattern]) => {
    const actualIds = findCaptures(readText(filePath), pattern).join(', ');
    return actualIds === expectedIds ? [] : `${filePath} must declare ${expectedIds}, got ${actualIds}`;
  });
}
