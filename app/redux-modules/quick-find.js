import { getSpeciesValue } from 'helpers/finds/find-filters';
import { getFindName } from 'helpers/finds/get-find-name';
import { findZone } from 'helpers/zones/find-zone';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { createNewFind, findOwningTrackId, getWalkStartMs } from 'redux-modules/find-editor/new-find';
import { editFind } from 'redux-modules/find-editor/open-editor';
import { selectCurrentPosition } from 'redux-modules/location';
import { reportError, showMessage } from 'redux-modules/messages';
import { requireUnlock, selectIsLocked } from 'redux-modules/secrets';
import { selectSpeciesById } from 'redux-modules/species';
import { listFindSpecies } from 'storage/finds/find-totals';

const MAX_CHOICE_COUNT = 3;

const HIDDEN_CHOICE = { key: 'hidden', isHidden: true, isSecret: true };

/** Returns this walk's finds, oldest first. `isHidden` marks a species that must stay out of the store and the screen. */
function listWalkFinds() {
  return (dispatch, getState, { database, journal }) => {
    const sinceMs = dispatch(getWalkStartMs());
    const visibleFinds = listFindSpecies(database, { timeRange: [sinceMs, Number.MAX_SAFE_INTEGER] });
    const visibleKeys = new Set(visibleFinds.map(getSpeciesValue));
    return [...visibleFinds, ...journal.listHiddenFinds(sinceMs)]
      .sort((first, second) => first.foundAt - second.foundAt)
      .map(({ foundAt, isSecret = true, ...species }) => {
        const key = getSpeciesValue(species);
        return { ...species, key, isSecret: Boolean(isSecret), isHidden: !visibleKeys.has(key) };
      });
  };
}

/**
 * Returns the choices for `saveQuickFind`: the last three species of this walk, in the order of their first finds, as
 * `{ key, speciesId, customSpeciesName, scannerConfidence, isSecret }`. While locked, the species that only secret
 * finds have are replaced by one choice that `isHidden` and names none.
 */
export function listSameAgainChoices() {
  return dispatch => {
    const choices = dispatch(listWalkFinds()).map(find => (find.isHidden ? HIDDEN_CHOICE : find));
    const recentKeys = [...new Set(choices.map(choice => choice.key).reverse())].slice(0, MAX_CHOICE_COUNT);
    return [...new Map(choices.map(choice => [choice.key, choice])).values()].filter(({ key }) =>
      recentKeys.includes(key)
    );
  };
}

/** Dispatches `thunk`, after an unlock when `find` is hidden. */
function runOnFind({ isSecret }, thunk) {
  return async dispatch => (!isSecret || (await dispatch(requireUnlock()))) && dispatch(thunk);
}

function undoQuickFind(findId) {
  return (dispatch, getState, { journal }) =>
    journal.deleteFind(findId).then(
      () => dispatch(showMessage({ key: 'editor.deleted' })),
      error => dispatch(reportError(error))
    );
}

function announceQuickFind(find) {
  return (dispatch, getState, { i18n, platform }) => {
    const level = findZone(find)?.level;
    const result =
      find.isSecret && selectIsLocked(getState())
        ? i18n.t('editor.savedHidden')
        : i18n.t('quickFind.saved', { name: getFindName(find, selectSpeciesById(getState()), i18n.language) });
    const warning = isWarningLevel(level) ? ` ${i18n.t(`zones.findWarnings.${level}`)}` : '';
    platform.vibration.vibrate('confirmation');
    dispatch(
      showMessage({
        key: 'quickFind.message',
        values: { result, warning },
        actions: [
          { labelKey: 'quickFind.undo', action: runOnFind(find, undoQuickFind(find.id)) },
          { labelKey: 'quickFind.edit', action: runOnFind(find, editFind(find.id)) }
        ]
      })
    );
  };
}

/**
 * Saves a find at the current position without the editor, vibrates, and offers Undo and Edit. `choice` is one of
 * `listSameAgainChoices`, or just a `speciesId`. Resolves to whether it was saved.
 */
export function saveQuickFind(choice) {
  return async (dispatch, getState, { journal }) => {
    const position = selectCurrentPosition(getState());
    if (!position) {
      dispatch(showMessage({ key: 'location.noPosition' }));
      return false;
    }
    try {
      const template = choice.isHidden ? dispatch(listWalkFinds()).findLast(find => find.isHidden) : choice;
      const { speciesId, customSpeciesName = null, scannerConfidence = null } = template;
      const find = { ...dispatch(createNewFind(position)), speciesId, customSpeciesName, scannerConfidence };
      find.isSecret ||= Boolean(choice.isSecret);
      dispatch(
        announceQuickFind(await journal.saveFind({ ...find, trackId: await dispatch(findOwningTrackId(find)) }))
      );
      return true;
    } catch (error) {
      dispatch(reportError(error));
      return false;
    }
  };
}
