import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { selectEditor } from 'redux-modules/find-editor';
import { requireUnlock } from 'redux-modules/secrets';

/** Stands in for the form while its draft is locked away, and stays empty while the screen closes. */
export function EditorCoverContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isCovered } = useSelector(selectEditor);
  useHardwareBack(onClose);
  return (
    <Screen title={t('editor.title')} onBack={onClose}>
      {isCovered && (
        <EmptyState
          icon="lock-outline"
          title={t('editor.coveredTitle')}
          body={t('editor.coveredBody')}
          actionLabel={t('editor.unlock')}
          onAction={() => dispatch(requireUnlock())}
        />
      )}
    </Screen>
  );
}
