import path from 'node:path';
import { readJson } from './project-files';
import { runCommand, runReactNative } from './run-command';

const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'tools'];

/** Builds the release bundle, compiles it to Hermes bytecode, and finds development modules in its source map. */
export function checkBundle(platform, { outputDirectory, maxWorkers }) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': maxWorkers
  });
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  return readJson(`${bundlePath}.map`)
    .sources.map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => DEVELOPMENT_DIRECTORIES.includes(sourcePath.split(path.sep)[0]))
    .map(sourcePath => `the release bundle contains ${sourcePath}`);
}
