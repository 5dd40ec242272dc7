import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { selectEditor } from 'redux-modules/find-editor';
import { discardDraft } from 'redux-modules/find-editor/draft';
import { requireUnlock } from 'redux-modules/secrets';
import { loadOrdinaryFind } from 'redux-modules/sms';

/** Replaces the form while its draft is covered, and stays empty while the screen closes. */
export function EditorCoverContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { findId, isCovered } = useSelector(selectEditor);
  // Its secret switch is on only in the draft, so the map and the list still show it.
  const ordinaryFind = useMemo(() => dispatch(loadOrdinaryFind(findId)), [dispatch, findId]);
  const leaveEditor = () => dispatch(discardDraft()).then(() => onClose());
  useHardwareBack(leaveEditor);
  return (
    <Screen title={t('editor.title')} onBack={leaveEditor}>
      {isCovered && (
        <EmptyState
          icon="lock-outline"
          title={ordinaryFind ? t('editor.coveredOrdinaryTitle') : t('editor.coveredTitle')}
          body={ordinaryFind ? t('editor.coveredOrdinaryBody') : t('editor.coveredBody')}
          actionLabel={t('editor.unlock')}
          onAction={() => dispatch(requireUnlock())}
        />
      )}
    </Screen>
  );
}
