/** Label of a fungus that is not in the species list. */
export const OTHER_FUNGUS_LABEL = 'other_fungus';

/** Label of a photo without a fungus. */
export const NOT_FUNGUS_LABEL = 'not_fungus';

/** How far the candidates of a scan can be relied on. No verdict says anything about edibility. */
export const Verdict = Object.freeze({
  CONFIDENT: 'confident',
  LOW_CONFIDENCE: 'lowConfidence',
  UNLISTED_FUNGUS: 'unlistedFungus',
  NO_MUSHROOM: 'noMushroom'
});
