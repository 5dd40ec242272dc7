import { useDispatch, useSelector } from 'react-redux';
import { SpeciesField } from 'components/find-editor/species-field';
import { usePlatform } from 'hooks/use-platform';
import { selectRecentSpecies } from 'redux-modules/find-editor';
import { pickSpecies, scanSpecies, setSpecies } from 'redux-modules/find-editor/species';
import { selectSpeciesById } from 'redux-modules/species';

export function SpeciesFieldContainer({ draft, error }) {
  const dispatch = useDispatch();
  const { classifier } = usePlatform();
  return (
    <SpeciesField
      draft={draft}
      error={error}
      speciesById={useSelector(selectSpeciesById)}
      recentSpecies={useSelector(selectRecentSpecies)}
      onSelect={choice => dispatch(setSpecies(choice))}
      onOpenPicker={() => dispatch(pickSpecies())}
      onScan={classifier.isSupported() && (() => dispatch(scanSpecies()))}
    />
  );
}
