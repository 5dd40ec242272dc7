import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useJournalQuery } from 'containers/use-journal-query';
import { getFindName } from 'helpers/finds/get-find-name';
import { selectIsForeground } from 'redux-modules/app';
import { listSameAgainChoices } from 'redux-modules/quick-find';
import { selectActiveTrack } from 'redux-modules/recording';
import { selectSpeciesById } from 'redux-modules/species';

/** Changes whenever another walk may have begun: with the track, or with a return to the app on another day. */
const selectWalkKey = state => selectActiveTrack(state)?.id ?? selectIsForeground(state);

/** Returns the choices for `saveQuickFind`, each with its translated `name` and its `species`, if listed. */
export function useSameAgainChoices() {
  const { t, i18n } = useTranslation();
  const speciesById = useSelector(selectSpeciesById);
  return useJournalQuery(listSameAgainChoices, useSelector(selectWalkKey)).map(choice => ({
    ...choice,
    species: speciesById[choice.speciesId],
    name: choice.isHidden ? t('editor.secret') : getFindName(choice, speciesById, i18n.language)
  }));
}
