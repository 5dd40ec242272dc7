import { parse as parsePlist } from 'plist';
import { LANGUAGES } from 'config/constants';
import { listDefinedResources } from './android-project';
import { ANDROID_SOURCE_DIRECTORY, listFiles, readText } from './project-files';
import { parseStrings } from './syntax';

const listKeys = filePath =>
  filePath.endsWith('.xml') ? listDefinedResources(filePath) : Object.keys(parseStrings(readText(filePath)));

function findMissingKeys(filePath, expectedKeys) {
  const keys = listKeys(filePath);
  return expectedKeys.filter(key => !keys.includes(key)).map(key => `${filePath} lacks the key ${key}`);
}

/** Finds native strings, including permission texts, that are missing in one of the app's languages. */
export function checkTranslations() {
  const englishPaths = [
    `${ANDROID_SOURCE_DIRECTORY}/res/values/strings.xml`,
    ...listFiles('ios').filter(filePath => filePath.includes('/en.lproj/'))
  ];
  const infoKeys = Object.keys(parsePlist(readText('ios/Baravik/Info.plist')));
  const permissionKeys = infoKeys.filter(key => key.endsWith('UsageDescription'));
  return [
    ...findMissingKeys('ios/Baravik/en.lproj/InfoPlist.strings', permissionKeys),
    ...LANGUAGES.filter(language => language !== 'en').flatMap(language =>
      englishPaths.flatMap(englishPath => {
        const filePath = englishPath.replace('en.lproj', `${language}.lproj`).replace('values', `values-${language}`);
        return findMissingKeys(filePath, listKeys(englishPath));
      })
    )
  ];
}
