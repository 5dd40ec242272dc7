import { NOT_FUNGUS_LABEL, OTHER_FUNGUS_LABEL, Verdict } from 'helpers/scanner/constants';

/** Returns the fraction of `results` that satisfy `predicate`, or null if `results` is empty. */
function computeRate(results, predicate) {
  return results.length === 0 ? null : Number((results.filter(predicate).length / results.length).toFixed(4));
}

const isTop1Correct = ({ label, candidates }) => candidates[0]?.speciesId === label;
const isTop3Correct = ({ label, candidates }) => candidates.some(({ speciesId }) => speciesId === label);
const hasWarning = ({ deadlySpeciesIds }) => deadlySpeciesIds.length > 0;
const hasVerdict = verdict => result => result.verdict === verdict;

/**
 * Summarises scan results. docs/scanner.md defines each field.
 * @param {object[]} results Results of `rankCandidates`, each with the photo's true `label`.
 * @param {{ id: string, edible: string, isDeadly: boolean }[]} species
 */
export function computeMetrics(results, species) {
  const speciesById = new Map(species.map(record => [record.id, record]));
  const isHarmless = id => ['edible', 'conditional'].includes(speciesById.get(id).edible);
  const isDeadly = id => speciesById.get(id).isDeadly;
  /** Returns the deadly species that a result shows: in the banner, as a candidate or as a candidate's look-alike. */
  const listNamedDeadlyIds = ({ deadlySpeciesIds, candidates }) => [
    ...deadlySpeciesIds,
    ...candidates.flatMap(({ speciesId, deadlyLookAlikeIds }) => [speciesId, ...deadlyLookAlikeIds]).filter(isDeadly)
  ];

  const listedResults = results.filter(({ label }) => speciesById.has(label));
  const deadlyResults = listedResults.filter(({ label }) => isDeadly(label));
  const harmlessResults = listedResults.filter(({ label }) => isHarmless(label));
  const otherFungusResults = results.filter(({ label }) => label === OTHER_FUNGUS_LABEL);
  const notFungusResults = results.filter(({ label }) => label === NOT_FUNGUS_LABEL);

  return {
    photoCount: results.length,
    listedPhotoCount: listedResults.length,
    top1Accuracy: computeRate(listedResults, isTop1Correct),
    top3Accuracy: computeRate(listedResults, isTop3Correct),
    deadlyPhotoCount: deadlyResults.length,
    deadlyWarningRate: computeRate(deadlyResults, hasWarning),
    deadlyFalseNegativeCount: deadlyResults.filter(result => listNamedDeadlyIds(result).length === 0).length,
    deadlyNamedRate: computeRate(deadlyResults, result => listNamedDeadlyIds(result).includes(result.label)),
    harmlessPhotoCount: harmlessResults.length,
    harmlessWarningRate: computeRate(harmlessResults, hasWarning),
    confidentRate: computeRate(listedResults, hasVerdict(Verdict.CONFIDENT)),
    confidentTop1Accuracy: computeRate(results.filter(hasVerdict(Verdict.CONFIDENT)), isTop1Correct),
    otherFungusRecall: computeRate(otherFungusResults, hasVerdict(Verdict.UNLISTED_FUNGUS)),
    falseUnlistedRate: computeRate(listedResults, hasVerdict(Verdict.UNLISTED_FUNGUS)),
    notFungusRecall: computeRate(notFungusResults, hasVerdict(Verdict.NO_MUSHROOM))
  };
}
