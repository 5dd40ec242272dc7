import { readdirSync } from 'node:fs';
import projectConfig from '../../react-native.config';
import { listDependencyNames } from './project-files';
import { runReactNative } from './run-command';

const hasPodspec = name => readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec'));

/** Finds dependencies with native code that Gradle or CocoaPods would leave unlinked, unless that is configured. */
export function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative('config'));
  const nativeNames = listDependencyNames()
    .filter(hasPodspec)
    .filter(name => name !== 'react-native');
  return ['android', 'ios'].flatMap(platform =>
    nativeNames
      .filter(name => projectConfig.dependencies[name]?.platforms[platform] !== null)
      .filter(name => !dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}`)
  );
}
