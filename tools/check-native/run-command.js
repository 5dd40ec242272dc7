import { execFileSync } from 'node:child_process';

/** Returns the command's standard output. Throws an error that contains its standard error when it fails. */
export function runCommand(executablePath, commandArguments) {
  return execFileSync(executablePath, commandArguments, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

export function runNodeScript(scriptPath, positionals, options = {}) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runCommand(process.execPath, [scriptPath, ...positionals, ...optionArguments]);
}

export function runReactNative(commandName, options) {
  return runNodeScript('node_modules/react-native/cli.js', [commandName], options);
}
