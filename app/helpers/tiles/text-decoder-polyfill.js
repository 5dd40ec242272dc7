import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, and pbf constructs one when it is imported.
globalThis.TextDecoder ??= TextDecoder;
