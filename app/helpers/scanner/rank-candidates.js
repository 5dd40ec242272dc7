import { listDeadlyLookAlikes } from 'helpers/finds/describe-find';
import { computeProbabilities } from 'helpers/scanner/compute-probabilities';
import { NOT_FUNGUS_LABEL, OTHER_FUNGUS_LABEL, Verdict } from 'helpers/scanner/constants';

const CANDIDATE_COUNT = 3;

/**
 * @typedef {object} Candidate
 * @property {string} speciesId
 * @property {number} confidence A probability in 0..1 among all classes, unlisted fungi included.
 * @property {string[]} deadlyLookAlikeIds From the species list, whatever their probability.
 */

/**
 * @typedef {object} ScanResult
 * @property {string} verdict A value of `Verdict`.
 * @property {Candidate[]} candidates The three most probable listed species, best first; empty for `NO_MUSHROOM`.
 * @property {string[]} deadlySpeciesIds The species that the banner names, most probable first; empty for no banner.
 */

function getVerdict(topConfidence, probabilities, { minConfidence, minOtherFungusProbability }) {
  if (probabilities.get(NOT_FUNGUS_LABEL) === Math.max(...probabilities.values())) {
    return Verdict.NO_MUSHROOM;
  }
  if (probabilities.get(OTHER_FUNGUS_LABEL) >= minOtherFungusProbability) {
    return Verdict.UNLISTED_FUNGUS;
  }
  return topConfidence >= minConfidence ? Verdict.CONFIDENT : Verdict.LOW_CONFIDENCE;
}

/** Takes deadly species from `rankedSpecies` until the remaining ones sum to less than `minDeadlyProbability`. */
function listProbableDeadlyIds(rankedSpecies, { minDeadlyProbability }) {
  const deadlySpecies = rankedSpecies.filter(({ isDeadly }) => isDeadly);
  const sumProbabilities = records => records.reduce((sum, { probability }) => sum + probability, 0);
  return deadlySpecies
    .filter((_, index) => sumProbabilities(deadlySpecies.slice(index)) >= minDeadlyProbability)
    .map(({ id }) => id);
}

/**
 * Turns the model's output into the result of a scan.
 * @param {ArrayLike<number>} logits The model's output.
 * @param {{ id: string, isDeadly: boolean, similarSpeciesIds: string[] }[]} species The species list.
 * @param {object} metadata The contents of assets/models/species-classifier.json.
 * @returns {ScanResult}
 */
export function rankCandidates(logits, species, metadata) {
  const probabilities = computeProbabilities(logits, metadata);
  const rankedSpecies = species
    .filter(({ id }) => probabilities.has(id))
    .map(record => ({ ...record, probability: probabilities.get(record.id) }))
    .sort((first, second) => second.probability - first.probability);
  if (rankedSpecies.length === 0) {
    throw new RangeError('species must contain at least one id from metadata.labels');
  }

  const verdict = getVerdict(rankedSpecies[0].probability, probabilities, metadata.calibration);
  if (verdict === Verdict.NO_MUSHROOM) {
    return { verdict, candidates: [], deadlySpeciesIds: [] };
  }

  const speciesById = Object.fromEntries(species.map(record => [record.id, record]));
  return {
    verdict,
    candidates: rankedSpecies.slice(0, CANDIDATE_COUNT).map(record => ({
      speciesId: record.id,
      confidence: record.probability,
      deadlyLookAlikeIds: listDeadlyLookAlikes(record, speciesById).map(({ id }) => id)
    })),
    deadlySpeciesIds: listProbableDeadlyIds(rankedSpecies, metadata.calibration)
  };
}
