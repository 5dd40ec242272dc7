import { Verdict } from 'helpers/scanner/constants';
import { computeMetrics } from '../../../tools/scanner/compute-metrics';

const SPECIES = [
  { id: 'boletus', edible: 'edible', isDeadly: false },
  { id: 'morchella', edible: 'conditional', isDeadly: false },
  { id: 'tylopilus', edible: 'inedible', isDeadly: false },
  { id: 'amanita', edible: 'poisonous', isDeadly: true }
];

function createResult(label, candidateIds, overrides) {
  const candidates = candidateIds.map(speciesId => ({
    speciesId,
    deadlyLookAlikeIds: speciesId === 'morchella' ? ['amanita'] : []
  }));
  return { label, candidates, verdict: Verdict.CONFIDENT, deadlySpeciesIds: [], ...overrides };
}

describe('computeMetrics', () => {
  it('measures accuracy over listed species, and the confident verdict over all photos', () => {
    const results = [
      createResult('boletus', ['boletus', 'tylopilus', 'morchella']),
      createResult('morchella', ['boletus', 'tylopilus', 'morchella']),
      createResult('tylopilus', ['boletus', 'amanita', 'morchella']),
      createResult('other_fungus', ['boletus']),
      createResult('not_fungus', [], { verdict: Verdict.NO_MUSHROOM })
    ];

    expect(computeMetrics(results, SPECIES)).toMatchObject({
      photoCount: 5,
      listedPhotoCount: 3,
      top1Accuracy: 0.3333,
      top3Accuracy: 0.6667,
      confidentTop1Accuracy: 0.25,
      otherFungusRecall: 0,
      notFungusRecall: 1,
      deadlyNamedRate: null
    });
  });

  it('counts a deadly photo as a false negative when neither the banner nor a row names a deadly species', () => {
    const results = [
      createResult('amanita', ['boletus'], { deadlySpeciesIds: ['amanita'] }),
      createResult('amanita', ['boletus', 'morchella']),
      createResult('amanita', ['boletus', 'amanita']),
      createResult('amanita', ['tylopilus'], { verdict: Verdict.UNLISTED_FUNGUS }),
      createResult('amanita', [], { verdict: Verdict.NO_MUSHROOM })
    ];

    expect(computeMetrics(results, SPECIES)).toMatchObject({
      deadlyPhotoCount: 5,
      deadlyWarningRate: 0.2,
      deadlyFalseNegativeCount: 2,
      deadlyNamedRate: 0.6,
      falseUnlistedRate: 0.2
    });
  });

  it('measures the warning rate over edible and conditional species', () => {
    const results = [
      createResult('boletus', ['boletus']),
      createResult('morchella', ['morchella'], { deadlySpeciesIds: ['amanita'] }),
      createResult('amanita', ['amanita'], { deadlySpeciesIds: ['amanita'] })
    ];

    expect(computeMetrics(results, SPECIES)).toMatchObject({ harmlessPhotoCount: 2, harmlessWarningRate: 0.5 });
  });
});
