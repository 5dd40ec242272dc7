import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { checkAndroidProject } from './android-project';
import { checkAutolinking } from './autolinking';
import { checkBundle } from './bundle';
import { checkCodegen } from './codegen';
import { checkShortcuts } from './shortcuts';
import { checkSyntax } from './syntax';
import { checkTranslations } from './translations';
import { checkXcodeProject } from './xcode-project';

/** Each check returns its error messages. Paths are relative to the project root, where npm runs scripts. */
const CHECKS = {
  syntax: checkSyntax,
  'android-project': checkAndroidProject,
  'xcode-project': checkXcodeProject,
  translations: checkTranslations,
  shortcuts: checkShortcuts,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'android-bundle': options => checkBundle('android', options),
  'ios-bundle': options => checkBundle('ios', options)
};

function runCheck(name, options) {
  try {
    return CHECKS[name]?.(options) ?? [`the check name must be one of ${Object.keys(CHECKS).join(', ')}`];
  } catch (error) {
    return [error.message];
  }
}

// @babel/register would otherwise save its cache to node_modules on exit.
process.env.BABEL_DISABLE_CACHE = '1';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'max-workers': { type: 'string', default: String(availableParallelism()) } }
});
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'baravik-native-'));

for (const name of positionals.length > 0 ? positionals : Object.keys(CHECKS)) {
  const errors = runCheck(name, { outputDirectory, maxWorkers: values['max-workers'] });
  console.log([`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`, ...errors].join('\n  '));
  if (errors.length > 0) {
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
