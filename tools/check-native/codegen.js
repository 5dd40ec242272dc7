import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listDependencyNames, readJson } from './project-files';
import { runReactNative } from './run-command';

/** Finds dependencies whose specification the installed React Native does not generate code for. */
export function checkCodegen({ outputDirectory }) {
  const specificationNames = listDependencyNames()
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(config => config?.name && !config.includesGeneratedCode)
    .map(config => config.name);
  return ['android', 'ios'].flatMap(platform => {
    const outputPath = path.join(outputDirectory, `codegen-${platform}`);
    runReactNative('codegen', { platform, outputPath });
    const generatedPaths = readdirSync(outputPath, { recursive: true });
    return specificationNames
      .filter(name => !generatedPaths.some(generatedPath => generatedPath.includes(name)))
      .map(name => `no ${platform} code was generated for ${name}`);
  });
}
