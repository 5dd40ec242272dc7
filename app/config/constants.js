export const LANGUAGES = ['ru', 'be', 'en'];

export const DATABASE_PATH = 'journal.db';

/** A fix with a larger `accuracyM` is dropped. */
export const MAX_ACCURACY_M = 50;

/** With protection on, a finished track or a waypoint within this distance of a secret find is encrypted. */
export const SECRET_FIND_RADIUS_M = 100;

/** Holds audio only while it is recorded or played. Purged on lock and at launch. */
export const AUDIO_CACHE_DIRECTORY = 'audio-cache';

/** Photos are re-encoded as JPEG within these limits, which also removes their EXIF location. */
export const PHOTO_MAX_SIZE_PX = 1600;
export const PHOTO_QUALITY = 0.8;
