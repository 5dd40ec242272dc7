import species from 'assets/data/species.json';
import metadata from 'assets/models/species-classifier.json';
import { NOT_FUNGUS_LABEL, OTHER_FUNGUS_LABEL } from 'helpers/scanner/constants';

describe('species-classifier.json', () => {
  it('has no label outside the species list but the two rejection classes', () => {
    const unlistedLabels = metadata.labels.filter(label => !species.some(({ id }) => id === label));

    expect(unlistedLabels).toEqual([OTHER_FUNGUS_LABEL, NOT_FUNGUS_LABEL]);
  });

  it('has a label for every deadly species', () => {
    const deadlyIds = species.filter(({ isDeadly }) => isDeadly).map(({ id }) => id);

    expect(metadata.labels).toEqual(expect.arrayContaining(deadlyIds));
  });
});
