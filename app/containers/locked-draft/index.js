import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { useJournalQuery } from 'containers/use-journal-query';
import { selectEditor } from 'redux-modules/find-editor';
import { loadFind } from 'redux-modules/find-records';
import { requireUnlock } from 'redux-modules/secrets';

/** The content of a screen whose draft is locked. */
export function LockedDraftContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { findId } = useSelector(selectEditor);
  // Its secret switch is on only in the draft, so the map and the list still show it.
  const ordinaryFind = useJournalQuery(loadFind, findId);
  return (
    <EmptyState
      icon="lock-outline"
      title={ordinaryFind ? t('editor.lockedOrdinaryTitle') : t('editor.lockedTitle')}
      body={ordinaryFind ? t('editor.lockedOrdinaryBody') : t('editor.lockedBody')}
      actionLabel={t('editor.unlock')}
      onAction={() => dispatch(requireUnlock())}
    />
  );
}
