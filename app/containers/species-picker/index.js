import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SpeciesPicker } from 'components/species/species-picker';
import { useJournalQuery } from 'containers/use-journal-query';
import { selectDraft, selectIsDraftLocked } from 'redux-modules/find-editor';
import { editDraft } from 'redux-modules/find-editor/draft';
import { loadOwnSpecies, openSpeciesPage, selectSpeciesById, selectSpeciesList } from 'redux-modules/species';

const selectStoredQuery = state => selectDraft(state)?.texts.speciesQuery ?? '';

/** Keeps the typed text in the open draft, so that it survives a kill. A locked draft keeps the text that it has. */
function storeQuery(speciesQuery) {
  return (dispatch, getState) => {
    if (selectDraft(getState()) && selectStoredQuery(getState()) !== speciesQuery) {
      dispatch(editDraft({ texts: { speciesQuery } }));
    }
  };
}

/**
 * Closes with `{ speciesId, customSpeciesName }`, of which one is null. It closes without a result when a lock hides
 * the draft, because its query names the secret find's species and a choice would change the draft.
 */
export function SpeciesPickerContainer({ onClose }) {
  const dispatch = useDispatch();
  const speciesList = useSelector(selectSpeciesList);
  const speciesById = useSelector(selectSpeciesById);
  const ownSpecies = useJournalQuery(loadOwnSpecies);
  const isDraftLocked = useSelector(selectIsDraftLocked);
  const [query, setQuery] = useState(useSelector(selectStoredQuery));

  useEffect(() => dispatch(storeQuery(query)), [dispatch, query]);
  useEffect(() => () => dispatch(storeQuery('')), [dispatch]);
  useEffect(() => {
    if (isDraftLocked) {
      onClose();
    }
  }, [isDraftLocked, onClose]);

  return (
    !isDraftLocked && (
      <SpeciesPicker
        {...{ speciesList, speciesById, ownSpecies, query }}
        onChangeQuery={setQuery}
        onChoose={onClose}
        onOpenSpecies={speciesId => dispatch(openSpeciesPage(speciesId))}
        onBack={onClose}
      />
    )
  );
}
