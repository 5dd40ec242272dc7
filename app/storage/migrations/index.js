import { FORMAT_1_STATEMENTS } from './001';
import { DOCUMENT_STATEMENTS } from './002/documents';
import { FIND_STATEMENTS } from './002/finds';
import { GUIDANCE_STATEMENTS } from './002/guidance';
import { RECORDING_STATEMENTS } from './002/recording';

/**
 * Element `n` migrates `user_version` from `n` to `n + 1`. A migration is literal SQL, and is never edited once
 * released. Each string holds one statement, because the phone's driver ignores any after the first.
 */
export const MIGRATIONS = [
  FORMAT_1_STATEMENTS,
  [...GUIDANCE_STATEMENTS, ...RECORDING_STATEMENTS, ...DOCUMENT_STATEMENTS, ...FIND_STATEMENTS]
];
