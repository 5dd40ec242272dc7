import { useDispatch, useSelector } from 'react-redux';
import { SpeciesField } from 'components/find-editor/species-field';
import { usePlatform } from 'hooks/use-platform';
import { selectRecentSpecies } from 'redux-modules/find-editor';
import { pickSpecies, scanSpecies } from 'redux-modules/find-editor/attachments';
import { editDraft } from 'redux-modules/find-editor/draft';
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
      onSelect={species => dispatch(editDraft({ ...species, scannerConfidence: null }))}
      onOpenPicker={() => dispatch(pickSpecies())}
      onScan={classifier.isSupported() && (() => dispatch(scanSpecies()))}
    />
  );
}
