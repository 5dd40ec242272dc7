import { existsSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_SOURCE_DIRECTORY, findCaptures, listFiles, parseXml, readText } from './project-files';

/** Returns `type/name` for each resource that a file below res/ defines. */
export function listDefinedResources(filePath) {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.parse(filePath).name}`, ...findCaptures(readText(filePath), /"@\+(id\/\w+)"/g)];
  }
  return Array.from(parseXml(readText(filePath)).documentElement.childNodes)
    .filter(node => node.tagName)
    .map(element => `${element.tagName.replace('string-array', 'array')}/${element.getAttribute('name')}`);
}

/** Leaves out the framework's resources and AppCompat's, whose names start with `abc_`. */
function listReferencedResources(filePath) {
  const text = readText(filePath);
  return filePath.endsWith('.xml')
    ? findCaptures(text, /[">]@(\w+\/(?!abc_)\w+)/g)
    : findCaptures(text, /(?<![.\w])R\.(\w+\.\w+)/g).map(reference => reference.replace('.', '/'));
}

function listReferencedClassFiles(filePath) {
  return findCaptures(readText(filePath), /(?:name="|targetClass="by\.baravik\.app)\.(\w+)"/g).map(
    className => `${ANDROID_SOURCE_DIRECTORY}/java/by/baravik/app/${className}.kt`
  );
}

/** Finds references to resources, classes and assets that do not exist. */
export function checkAndroidProject() {
  const sourcePaths = listFiles(ANDROID_SOURCE_DIRECTORY).filter(filePath => /\.(kt|xml)$/.test(filePath));
  const definedResources = listFiles(`${ANDROID_SOURCE_DIRECTORY}/res`).flatMap(listDefinedResources);
  const gradleInputPaths = findCaptures(readText('android/app/build.gradle'), /\b(?:from|file)\("(.+?)"\)/g).map(
    relativePath => path.join('android/app', relativePath)
  );
  return [
    ...sourcePaths.flatMap(listReferencedResources).filter(resource => !definedResources.includes(resource)),
    ...[...sourcePaths.flatMap(listReferencedClassFiles), ...gradleInputPaths].filter(filePath => !existsSync(filePath))
  ].map(reference => `${reference} is referenced but does not exist`);
}
