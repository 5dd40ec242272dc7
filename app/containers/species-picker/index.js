import { useSelector } from 'react-redux';
import { SpeciesPicker } from 'components/species/species-picker';
import { selectSpeciesList } from 'redux-modules/species';

/** Closes with `{ speciesId, customSpeciesName }`, of which one is null. */
export function SpeciesPickerContainer({ onClose }) {
  return <SpeciesPicker speciesList={useSelector(selectSpeciesList)} onChoose={onClose} onBack={() => onClose()} />;
}
