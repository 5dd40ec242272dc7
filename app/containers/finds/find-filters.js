import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FindFilters } from 'components/finds/find-filters';
import { FilterSheet } from 'components/finds/find-filters/filter-sheet';
import { useJournalQuery } from 'containers/use-journal-query';
import { AROUND_TODAY } from 'helpers/finds/find-filters';
import { listFilterChoices } from 'helpers/finds/list-filter-choices';
import {
  changeFindFilters,
  loadFilterValues,
  selectDownloadedBounds,
  selectFindFilters
} from 'redux-modules/find-list';
import { useFilterLabels, useLabelOptions } from './use-filter-labels';

function FilterSheetContainer(props) {
  const choices = listFilterChoices(props.name, {
    ...useLabelOptions(),
    filterValues: useJournalQuery(loadFilterValues),
    hasDownloadedArea: useSelector(selectDownloadedBounds) !== null
  });
  return <FilterSheet {...props} choices={choices} />;
}

export function FindFiltersContainer() {
  const dispatch = useDispatch();
  const filters = useSelector(selectFindFilters);
  const labels = useFilterLabels();
  const [openFilterName, setOpenFilterName] = useState(null);
  const isAroundToday = filters.period === AROUND_TODAY;

  function selectValue(value) {
    setOpenFilterName(null);
    dispatch(changeFindFilters({ [openFilterName]: value }));
  }

  return (
    <>
      <FindFilters
        labels={labels}
        isAroundToday={isAroundToday}
        onOpenFilter={setOpenFilterName}
        onToggleAroundToday={() => dispatch(changeFindFilters({ period: isAroundToday ? null : AROUND_TODAY }))}
      />
      {openFilterName && (
        <FilterSheetContainer
          name={openFilterName}
          selectedValue={filters[openFilterName]}
          onSelect={selectValue}
          onDismiss={() => setOpenFilterName(null)}
        />
      )}
    </>
  );
}
