import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FindList } from 'components/finds/find-list';
import { FindSummarySheet } from 'components/finds/find-summary-sheet';
import { SecretNoticesContainer } from 'containers/secret-notices';
import { useJournalQuery } from 'containers/use-journal-query';
import { EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { editFind } from 'redux-modules/find-editor/open-editor';
import {
  changeFindFilters,
  loadFindSummary,
  loadMoreFinds,
  selectFindPreviews,
  selectFindTotals
} from 'redux-modules/find-list';
import { frameFilteredFinds, showFindOnMap } from 'redux-modules/find-markers';
import { selectSpeciesById } from 'redux-modules/species';
import { FindFiltersContainer } from './find-filters';
import { FindRowContainer } from './find-row';
import { useFilterLabels } from './use-filter-labels';

function FindSummaryContainer({ onDismiss }) {
  return (
    <FindSummarySheet
      {...useJournalQuery(loadFindSummary)}
      totals={useSelector(selectFindTotals)}
      filterLabels={Object.values(useFilterLabels())}
      speciesById={useSelector(selectSpeciesById)}
      onDismiss={onDismiss}
    />
  );
}

export function FindListContainer() {
  const dispatch = useDispatch();
  const previews = useSelector(selectFindPreviews);
  const totals = useSelector(selectFindTotals);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const openEditor = useCallback(preview => dispatch(editFind(preview.id)), [dispatch]);
  const showOnMap = useCallback(preview => dispatch(showFindOnMap(preview.id)), [dispatch]);
  return (
    <>
      <FindList
        header={
          <>
            <SecretNoticesContainer />
            <FindFiltersContainer />
          </>
        }
        previews={previews}
        totals={totals}
        renderRow={preview => (
          <FindRowContainer preview={preview} hasDate={false} onPress={openEditor} onShowOnMap={showOnMap} />
        )}
        onEndReached={() => dispatch(loadMoreFinds())}
        onResetFilters={() => dispatch(changeFindFilters(EMPTY_FILTERS))}
        onOpenSummary={() => setIsSummaryOpen(true)}
        onShowOnMap={() => dispatch(frameFilteredFinds())}
      />
      {isSummaryOpen && <FindSummaryContainer onDismiss={() => setIsSummaryOpen(false)} />}
    </>
  );
}
