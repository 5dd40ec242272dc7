import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { SpeciesPicker } from 'components/species/species-picker';
import { selectIsDraftLocked } from 'redux-modules/find-editor';
import { selectSpeciesList } from 'redux-modules/species';

/**
 * Closes with `{ speciesId, customSpeciesName }`, of which one is null. It closes without a result when a lock covers
 * the editor, because its query names the secret find's species and a choice would change the draft.
 */
export function SpeciesPickerContainer({ onClose }) {
  const speciesList = useSelector(selectSpeciesList);
  const isDraftLocked = useSelector(selectIsDraftLocked);
  useEffect(() => {
    if (isDraftLocked) {
      onClose();
    }
  }, [isDraftLocked, onClose]);
  return !isDraftLocked && <SpeciesPicker speciesList={speciesList} onChoose={onClose} onBack={onClose} />;
}
