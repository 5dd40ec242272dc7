import { readdirSync, readFileSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const GENERATED_DIRECTORIES = ['.cxx', '.gradle', '.kotlin', 'build', 'Pods', 'xcuserdata'];

/** Returns the path of every file below `directory`, apart from build output. */
export function listFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => (entry.isDirectory() ? listFiles(`${directory}/${entry.name}`) : `${directory}/${entry.name}`));
}

export const readText = filePath => readFileSync(filePath, 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

export const parseXml = text => new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');

/** Returns the first capture group of each match of the global `pattern`. */
export const findCaptures = (text, pattern) => Array.from(text.matchAll(pattern), match => match[1]);

export const listDependencyNames = () => Object.keys(readJson('package.json').dependencies);
