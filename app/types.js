// The journal's records. Times are Unix milliseconds. The platform object is described in `platform/`.

/** @typedef {{ lat: number, lon: number }} Position In WGS 84 degrees. */

/**
 * @typedef {object} Fix One reading of the receiver.
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {number} timestamp The receiver's time; valid for intervals only.
 * @property {?number} courseDeg
 * @property {?number} speedMps
 * @property {number} [receivedAt] The phone's wall time; added by the position filter.
 */

/**
 * @typedef {object} Attachment A photo (`width`, `height`, `takenAt`) or a voice note (`durationSec`, `createdAt`).
 * @property {string} id
 * @property {'photo' | 'voice'} kind
 * @property {?string} filePath Relative to the data directory; null until the file is written.
 * @property {boolean} [isUnsaved] Set until its record is saved. A full disk drops such an attachment, not the record.
 * @property {() => Promise<Uint8Array>} [readBytes] Supplies the plaintext to a write, in place of `filePath`.
 */

/**
 * @typedef {object} Find
 * @property {string} id
 * @property {?string} speciesId A listed species, 'unknown', or null when `customSpeciesName` is set.
 * @property {?string} customSpeciesName
 * @property {?number} scannerConfidence 0..1 while the species is the scanner's guess.
 * @property {?number} weightGrams
 * @property {string} notes
 * @property {number} foundAt
 * @property {number} utcOffsetMinutes Of the time zone in which `foundAt` is shown.
 * @property {number} lat
 * @property {number} lon
 * @property {?number} accuracyM Null for a pressed or typed position.
 * @property {?string} trackId
 * @property {boolean} isSecret
 * @property {boolean} [isProvisional] Secret only until the next unlock, because the secret positions were unknown.
 * @property {string} [markId] The promising mark that saving the find dismisses.
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {Attachment[]} attachments
 */

/**
 * @typedef {object} TrackPoint
 * @property {number} seq
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {number} t
 * @property {number} segment Increments after each pause.
 * @property {0 | 1} isAfterGap Marks the end of a link that was not observed.
 */

/**
 * @typedef {object} Track A row of `tracks`.
 * @property {string} id
 * @property {string} name
 * @property {'recording' | 'paused' | 'finished'} state
 * @property {number} startedAt
 * @property {?number} endedAt
 * @property {number} distanceM
 * @property {number} durationMs Outside pauses.
 * @property {number} movingSec Outside pauses and stops.
 * @property {number} updatedAt
 * @property {string} thumbnailPath An SVG path.
 * @property {0 | 1} isSecret
 * @property {TrackPoint[]} [points] Required by a write; queries leave it out.
 */

/**
 * @typedef {object} Waypoint
 * @property {string} id
 * @property {'voice' | 'promising'} kind
 * @property {number} lat
 * @property {number} lon
 * @property {?string} trackId
 * @property {number} createdAt
 * @property {0 | 1} dismissed
 * @property {0 | 1} isSecret
 * @property {Attachment[]} attachments
 */

export {};
