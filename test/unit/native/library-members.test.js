import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// An adapter and its library fake can agree on a member that the library lacks, for example after a rename.

function readSources(directory, pattern) {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return ['android', 'ios', 'node_modules'].includes(entry.name) ? [] : readSources(entryPath, pattern);
    }
    return pattern.test(entry.name) ? [readFileSync(entryPath, 'utf8')] : [];
  });
}

const adapterSource = readSources('app/platform', /\.js$/).join('\n');

const packageImports = [...adapterSource.matchAll(/^import (.+) from '(.*react-native.+)';$/gm)].flatMap(
  ([, bindings, packageName]) => (bindings.match(/\b[A-Z]\w+/g) ?? []).map(binding => [binding, packageName])
);

function listUndeclaredMembers(binding, declarations) {
  const identifiers = new Set(declarations.flatMap(source => source.match(/\w+/g)));
  const members = [...adapterSource.matchAll(new RegExp(`\\b${binding}\\.([a-z]\\w+)`, 'g'))].map(match => match[1]);
  return members.filter(member => !identifiers.has(member));
}

it.each(packageImports)('uses only members of %s that %s declares', (binding, packageName) => {
  expect(listUndeclaredMembers(binding, readSources(`node_modules/${packageName}`, /\.tsx?$|^index\.js$/))).toEqual([]);
});

it.each([
  ['android/app/src/main/java', /^BaravikModule\.kt$/, ['showLocationServicesAlert']],
  ['ios/Baravik', /^BaravikModuleExports\.m$/, ['startGpsUpdates', 'stopGpsUpdates']]
])("finds each method of BaravikModule in %s, apart from the other system's", (directory, pattern, expectedMembers) => {
  expect(listUndeclaredMembers('BaravikModule', readSources(directory, pattern))).toEqual(expectedMembers);
});
