import { DOCUMENT_STATEMENTS } from './001/documents';
import { FIND_QUERY_STATEMENTS } from './001/find-queries';
import { FIND_STATEMENTS } from './001/finds';
import { MEDIA_STATEMENTS } from './001/media';
import { REGION_STATEMENTS } from './001/regions';
import { RETURN_STATEMENTS } from './001/guidance';
import { SETTING_STATEMENTS } from './001/settings';
import { SPECIES_STATEMENTS } from './001/species';
import { TRACK_STATEMENTS } from './001/tracks';

/**
 * Element `n` migrates `user_version` from `n` to `n + 1`. A released migration is never edited.
 * Each string holds one statement, because the phone's driver ignores any after the first.
 */
export const MIGRATIONS = [
  [
    ...SETTING_STATEMENTS,
    ...SPECIES_STATEMENTS,
    ...REGION_STATEMENTS,
    ...TRACK_STATEMENTS,
    ...RETURN_STATEMENTS,
    ...FIND_STATEMENTS,
    ...FIND_QUERY_STATEMENTS,
    ...DOCUMENT_STATEMENTS,
    ...MEDIA_STATEMENTS
  ]
];
