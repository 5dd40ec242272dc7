import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { selectEditor } from 'redux-modules/find-editor';
import { loadOrdinaryFind } from 'redux-modules/find-records';
import { requireUnlock } from 'redux-modules/secrets';

/** The content of a screen whose draft is covered by a lock. */
export function DraftCoverContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { findId } = useSelector(selectEditor);
  // Its secret switch is on only in the draft, so the map and the list still show it.
  const ordinaryFind = useMemo(() => dispatch(loadOrdinaryFind(findId)), [dispatch, findId]);
  return (
    <EmptyState
      icon="lock-outline"
      title={ordinaryFind ? t('editor.coveredOrdinaryTitle') : t('editor.coveredTitle')}
      body={ordinaryFind ? t('editor.coveredOrdinaryBody') : t('editor.coveredBody')}
      actionLabel={t('editor.unlock')}
      onAction={() => dispatch(requireUnlock())}
    />
  );
}
