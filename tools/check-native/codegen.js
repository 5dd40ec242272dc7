import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listDependencyNames, readJson } from './project-files';
import { runNodeScript, runReactNative } from './run-command';

const SCHEMA_SCRIPT_PATH = 'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const GENERATOR_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-specs-cli.js';

function listSpecifications() {
  return listDependencyNames()
    .map(name => `node_modules/${name}`)
    .map(directory => ({ directory, ...readJson(`${directory}/package.json`).codegenConfig }))
    .filter(({ name, includesGeneratedCode }) => name && !includesGeneratedCode);
}

/** Runs the scripts of Gradle's codegen tasks, because `react-native codegen` writes Android code to node_modules. */
function generateAndroidCode(outputPath) {
  const platform = 'android';
  for (const { directory, name, jsSrcsDir } of listSpecifications()) {
    const schemaPath = `${outputPath}-${name}.json`;
    runNodeScript(SCHEMA_SCRIPT_PATH, [schemaPath, path.join(directory, jsSrcsDir)], { platform });
    runNodeScript(GENERATOR_SCRIPT_PATH, [], { platform, schemaPath, outputDir: outputPath, libraryName: name });
  }
}

const generateIosCode = outputPath => runReactNative('codegen', { platform: 'ios', outputPath });

/** Finds dependencies whose specification the installed React Native does not generate code for. */
export function checkCodegen({ outputDirectory }) {
  return Object.entries({ android: generateAndroidCode, ios: generateIosCode }).flatMap(([platform, generateCode]) => {
    const outputPath = path.join(outputDirectory, `codegen-${platform}`);
    generateCode(outputPath);
    const generatedPaths = readdirSync(outputPath, { recursive: true });
    return listSpecifications()
      .filter(({ name }) => !generatedPaths.some(generatedPath => generatedPath.includes(name)))
      .map(({ name }) => `no ${platform} code was generated for ${name}`);
  });
}
