import { useDispatch, useSelector } from 'react-redux';
import { FindAdvice } from 'components/finds/find-advice';
import { showFindOnMap } from 'redux-modules/find-markers';
import { openSpeciesPage, selectSpeciesById } from 'redux-modules/species';

/** `find` is a find, a draft or a preview. */
export function FindAdviceContainer({ find, isCompact }) {
  const dispatch = useDispatch();
  const speciesById = useSelector(selectSpeciesById);

  async function openSpecies() {
    const findId = await dispatch(openSpeciesPage(find.speciesId));
    if (findId) {
      dispatch(showFindOnMap(findId));
    }
  }

  return <FindAdvice find={find} speciesById={speciesById} isCompact={isCompact} onOpenSpecies={openSpecies} />;
}
