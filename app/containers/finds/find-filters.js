import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { FindFilters } from 'components/finds/find-filters';
import { listFilterChoices } from 'helpers/finds/list-filter-choices';
import {
  changeFindFilters,
  selectDownloadedBounds,
  selectFilterValues,
  selectFindFilters
} from 'redux-modules/find-list';
import { selectSpeciesById } from 'redux-modules/species';

export function FindFiltersContainer() {
  const {
    t,
    i18n: { language }
  } = useTranslation();
  const dispatch = useDispatch();
  const filters = useSelector(selectFindFilters);
  const filterValues = useSelector(selectFilterValues);
  const speciesById = useSelector(selectSpeciesById);
  const hasDownloadedArea = useSelector(selectDownloadedBounds) !== null;
  const choices = useMemo(
    () => listFilterChoices({ filterValues, speciesById, hasDownloadedArea, t, language }),
    [filterValues, speciesById, hasDownloadedArea, t, language]
  );
  return <FindFilters filters={filters} choices={choices} onChange={changes => dispatch(changeFindFilters(changes))} />;
}
