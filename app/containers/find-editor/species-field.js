import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Stack } from 'components/common/stack';
import { SpeciesField } from 'components/find-editor/species-field';
import { FindAdviceContainer } from 'containers/finds/find-advice';
import { parseDraftPosition } from 'helpers/find-editor/validate-draft';
import { usePlatform } from 'hooks/use-platform';
import { listSpeciesChoices, pickSpecies, scanSpecies, setSpecies } from 'redux-modules/find-editor/species';
import { selectSpeciesById } from 'redux-modules/species';

export function SpeciesFieldContainer({ draft, error }) {
  const dispatch = useDispatch();
  const { classifier } = usePlatform();
  const choices = useMemo(() => dispatch(listSpeciesChoices()), [dispatch]);
  return (
    <SpeciesField
      draft={draft}
      error={error}
      speciesById={useSelector(selectSpeciesById)}
      choices={choices}
      advice={
        <Stack isPadded>
          <FindAdviceContainer find={{ ...draft, ...parseDraftPosition(draft).position }} />
        </Stack>
      }
      onSelect={choice => dispatch(setSpecies(choice))}
      onOpenPicker={() => dispatch(pickSpecies())}
      onScan={classifier.isSupported() && (() => dispatch(scanSpecies()))}
    />
  );
}
