import { AUDIO_CACHE_DIRECTORY } from 'config/constants';
import { MediaWriteError } from 'storage/errors';

/** Five minutes at 64 kbit/s, with a margin for the container and the file system's reserve. */
const MIN_FREE_BYTES = 5 * 1024 ** 2;

/** `purpose` is 'recording' or 'playback'. */
export function createAudioCachePath(purpose) {
  return `${AUDIO_CACHE_DIRECTORY}/${purpose}-${crypto.randomUUID()}.m4a`;
}

/** At launch, such a file is a recording that a kill has cut. It cannot be played, because MPEG-4 writes its index last. */
export async function hasUnfinishedRecording(files) {
  return (await files.listFiles(AUDIO_CACHE_DIRECTORY)).some(file => file.path.includes('/recording-'));
}

/** Rejects unless a recording of the maximum duration fits, so that the user learns of it before speaking. */
export async function assertRecordingSpace(files) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new MediaWriteError(`freeBytes must be at least ${MIN_FREE_BYTES}, got ${freeBytes}`);
  }
}

/** Resolves to the bytes that the recorder wrote. The recorder reports no write error, so an empty file is one. */
export async function readRecordedAudio(files, path) {
  const bytes = await files.readFile(path);
  if (bytes.length === 0) {
    throw new MediaWriteError(`the recorder wrote no bytes to ${path}`);
  }
  return bytes;
}

export async function writeCachedAudio(files, path, bytes) {
  try {
    await files.writeFile(path, bytes);
  } catch (cause) {
    throw new MediaWriteError(`cannot write ${bytes.length} bytes to ${path}`, { cause });
  }
}

export async function purgeAudioCache(files) {
  const cachedFiles = await files.listFiles(AUDIO_CACHE_DIRECTORY);
  await Promise.all(cachedFiles.map(file => files.deleteFile(file.path)));
}
