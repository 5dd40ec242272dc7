import { useDispatch } from 'react-redux';
import { FilterChip } from 'components/finds/filter-chip';
import { EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { changeFindFilters } from 'redux-modules/find-list';
import { frameFilteredFinds } from 'redux-modules/find-markers';
import { useFilterLabels } from './use-filter-labels';

export function FilterChipContainer() {
  const dispatch = useDispatch();
  const labels = Object.values(useFilterLabels());
  return (
    labels.length > 0 && (
      <FilterChip
        label={labels.join(' · ')}
        onFrame={() => dispatch(frameFilteredFinds())}
        onClear={() => dispatch(changeFindFilters(EMPTY_FILTERS))}
      />
    )
  );
}
