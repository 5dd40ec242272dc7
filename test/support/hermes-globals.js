// Importing this module removes the built-ins that Node has and Hermes lacks, for the rest of the test file.

for (const name of ['crypto', 'DecompressionStream', 'structuredClone', 'TextDecoder']) {
  delete globalThis[name];
}
delete Intl.PluralRules;
delete Object.groupBy;
delete Map.groupBy;
delete Array.prototype.toSorted;

// The Jest setup file has already loaded the app with those built-ins present.
jest.resetModules();
