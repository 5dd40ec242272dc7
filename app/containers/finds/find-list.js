import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FindList } from 'components/finds/find-list';
import { SecretNoticesContainer } from 'containers/secret-notices';
import { EMPTY_FILTERS } from 'helpers/finds/find-filters';
import { editFind } from 'redux-modules/find-editor/open-editor';
import { changeFindFilters, loadMoreFinds, selectFindPreviews, selectFindTotals } from 'redux-modules/find-list';
import { FindFiltersContainer } from './find-filters';
import { FindRowContainer } from './find-row';

export function FindListContainer() {
  const dispatch = useDispatch();
  const previews = useSelector(selectFindPreviews);
  const totals = useSelector(selectFindTotals);
  const openEditor = useCallback(preview => dispatch(editFind(preview.id)), [dispatch]);
  const renderItem = useCallback(({ item }) => <FindRowContainer preview={item} onPress={openEditor} />, [openEditor]);
  return (
    <FindList
      header={
        <>
          <SecretNoticesContainer />
          <FindFiltersContainer />
        </>
      }
      previews={previews}
      totals={totals}
      renderItem={renderItem}
      onEndReached={() => dispatch(loadMoreFinds())}
      onResetFilters={() => dispatch(changeFindFilters(EMPTY_FILTERS))}
    />
  );
}
