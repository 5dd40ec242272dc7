import { Verdict } from 'helpers/scanner/constants';
import { rankCandidates } from 'helpers/scanner/rank-candidates';

const SPECIES = [
  { id: 'boletus', isDeadly: false, similarSpeciesIds: ['tylopilus'] },
  { id: 'tylopilus', isDeadly: false, similarSpeciesIds: ['boletus'] },
  { id: 'suillus', isDeadly: false, similarSpeciesIds: [] },
  { id: 'russula', isDeadly: false, similarSpeciesIds: ['amanita'] },
  { id: 'morchella', isDeadly: false, similarSpeciesIds: ['gyromitra'] },
  { id: 'amanita', isDeadly: true, similarSpeciesIds: ['russula'] },
  { id: 'galerina', isDeadly: true, similarSpeciesIds: [] },
  { id: 'gyromitra', isDeadly: true, similarSpeciesIds: ['morchella'] }
];

const METADATA = {
  labels: [...SPECIES.map(({ id }) => id).filter(id => id !== 'gyromitra'), 'other_fungus', 'not_fungus'],
  calibration: { temperature: 0.05, minConfidence: 0.7, minOtherFungusProbability: 0.2, minDeadlyProbability: 0.02 }
};

/** Ranks the logits that calibrate to `probabilities`; omitted labels get almost 0. */
function rankProbabilities(probabilities, species = SPECIES) {
  const { labels, calibration } = METADATA;
  const logits = Float32Array.from(labels, label => Math.log(probabilities[label] ?? 1e-9) * calibration.temperature);
  return rankCandidates(logits, species, METADATA);
}

describe('rankCandidates', () => {
  it('returns the three most probable listed species with their calibrated confidence', () => {
    const result = rankProbabilities({ other_fungus: 0.4, suillus: 0.3, boletus: 0.15, tylopilus: 0.1, russula: 0.05 });

    expect(result.candidates).toMatchObject([
      { speciesId: 'suillus', confidence: expect.closeTo(0.3, 4) },
      { speciesId: 'boletus', confidence: expect.closeTo(0.15, 4) },
      { speciesId: 'tylopilus', confidence: expect.closeTo(0.1, 4) }
    ]);
  });

  it.each([
    [Verdict.CONFIDENT, { boletus: 0.71, tylopilus: 0.29 }],
    [Verdict.LOW_CONFIDENCE, { boletus: 0.69, tylopilus: 0.31 }],
    [Verdict.LOW_CONFIDENCE, { boletus: 0.5, not_fungus: 0.31, other_fungus: 0.19 }],
    [Verdict.UNLISTED_FUNGUS, { boletus: 0.79, other_fungus: 0.21 }]
  ])('returns the verdict %s and three candidates for %j', (expectedVerdict, probabilities) => {
    const { verdict, candidates } = rankProbabilities(probabilities);

    expect(verdict).toBe(expectedVerdict);
    expect(candidates).toHaveLength(3);
  });

  it('returns no candidates and no banner when not_fungus is the most probable class', () => {
    expect(rankProbabilities({ not_fungus: 0.5, other_fungus: 0.4, amanita: 0.1 })).toEqual({
      verdict: Verdict.NO_MUSHROOM,
      candidates: [],
      deadlySpeciesIds: []
    });
  });

  it.each([
    ['nothing below the threshold', { russula: 0.981, amanita: 0.01, galerina: 0.009 }, []],
    [
      'the likelier of two species that reach it together',
      { boletus: 0.97, amanita: 0.014, galerina: 0.016 },
      ['galerina']
    ],
    [
      'a species that is not a candidate',
      { boletus: 0.5, suillus: 0.3, tylopilus: 0.17, galerina: 0.03 },
      ['galerina']
    ],
    ['the most probable species first', { galerina: 0.5, russula: 0.3, amanita: 0.2 }, ['galerina', 'amanita']],
    ['a species despite the unlistedFungus verdict', { other_fungus: 0.97, amanita: 0.03 }, ['amanita']]
  ])('names in the banner %s', (_, probabilities, expectedIds) => {
    expect(rankProbabilities(probabilities).deadlySpeciesIds).toEqual(expectedIds);
  });

  it("lists each candidate's deadly look-alikes at any probability, including one that has no class", () => {
    const { candidates, deadlySpeciesIds } = rankProbabilities({ boletus: 0.8, morchella: 0.15, russula: 0.05 });

    expect(candidates.map(({ deadlyLookAlikeIds }) => deadlyLookAlikeIds)).toEqual([[], ['gyromitra'], ['amanita']]);
    expect(deadlySpeciesIds).toEqual([]);
  });

  it('does not overflow on large logits', () => {
    const logits = METADATA.labels.map(label => (label === 'suillus' ? 1000 : 0));

    expect(rankCandidates(logits, SPECIES, METADATA).candidates[0]).toMatchObject({
      speciesId: 'suillus',
      confidence: 1
    });
  });

  it('rejects logits of the wrong length or with NaN', () => {
    expect(() => rankCandidates([1, 2], SPECIES, METADATA)).toThrow('logits must hold 9 values');
    expect(() => rankCandidates(Array(9).fill(NaN), SPECIES, METADATA)).toThrow('logits[0] must be finite');
  });

  it('rejects a species list that shares no id with the labels', () => {
    expect(() => rankProbabilities({ boletus: 1 }, [])).toThrow('species must contain at least one id');
  });
});
