import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readRecording, RecordingError } from '../../dev/simulation/read-recording';
import { replayRoute } from './replay-route';

const USAGE =
  'Usage: npm run -s replay -- FILE\nFILE is GPX, or CSV with the header elapsed_s,lat,lon,accuracy_m[,speed_mps].';

async function runReplay(filePath) {
  try {
    // npm runs scripts in the project's root, and passes the caller's directory in INIT_CWD.
    const text = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
    console.log(JSON.stringify(await replayRoute(readRecording(text))));
  } catch (error) {
    console.error(error instanceof RecordingError || error.syscall ? `${filePath}: ${error.message}` : error);
    process.exitCode = 1;
  }
}

const commandArguments = process.argv.slice(2);

if (['--help', '-h'].includes(commandArguments[0])) {
  console.log(USAGE);
} else if (commandArguments.length === 1) {
  runReplay(commandArguments[0]);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
