import { computeProbabilities } from 'helpers/scanner/compute-probabilities';
import { NOT_FUNGUS_LABEL, OTHER_FUNGUS_LABEL, Verdict } from 'helpers/scanner/constants';

const CANDIDATE_COUNT = 3;

/**
 * @typedef {object} ScanResult
 * @property {{ speciesId: string, confidence: number }[]} candidates The three most probable listed species, best
 *   first, whatever the verdict. `confidence` is a probability in 0..1 among all classes, unlisted fungi included.
 * @property {string} verdict A value of `Verdict`.
 * @property {string[]} deadlySpeciesIds The species that the warning names, most probable first; empty for no warning.
 */

function getVerdict(topConfidence, probabilities, { minConfidence }) {
  const otherFungusProbability = probabilities.get(OTHER_FUNGUS_LABEL);
  if (probabilities.get(NOT_FUNGUS_LABEL) > Math.max(topConfidence, otherFungusProbability)) {
    return Verdict.NO_MUSHROOM;
  }
  if (otherFungusProbability > topConfidence) {
    return Verdict.UNLISTED_FUNGUS;
  }
  return topConfidence >= minConfidence ? Verdict.CONFIDENT : Verdict.LOW_CONFIDENCE;
}

/**
 * Turns the model's output into the result of a scan. A deadly species is named if it is a candidate, is a look-alike
 * of a candidate (even one that the model has no class for), or reaches `calibration.minDeadlyProbability`.
 * @param {ArrayLike<number>} logits The model's output.
 * @param {{ id: string, isDeadly: boolean, similarSpeciesIds: string[] }[]} species The species list.
 * @param {object} metadata The contents of assets/models/species-classifier.json.
 * @returns {ScanResult}
 */
export function rankCandidates(logits, species, metadata) {
  const probabilities = computeProbabilities(logits, metadata);
  const getProbability = ({ id }) => probabilities.get(id) ?? 0;
  const rankedSpecies = [...species].sort((first, second) => getProbability(second) - getProbability(first));
  const topSpecies = rankedSpecies.filter(({ id }) => probabilities.has(id)).slice(0, CANDIDATE_COUNT);
  if (topSpecies.length === 0) {
    throw new RangeError('species must contain at least one id from metadata.labels');
  }

  const relatedIds = new Set(topSpecies.flatMap(({ id, similarSpeciesIds }) => [id, ...similarSpeciesIds]));
  const isWarningRequired = record =>
    record.isDeadly &&
    (relatedIds.has(record.id) || getProbability(record) >= metadata.calibration.minDeadlyProbability);

  return {
    candidates: topSpecies.map(record => ({ speciesId: record.id, confidence: getProbability(record) })),
    verdict: getVerdict(getProbability(topSpecies[0]), probabilities, metadata.calibration),
    deadlySpeciesIds: rankedSpecies.filter(isWarningRequired).map(({ id }) => id)
  };
}
