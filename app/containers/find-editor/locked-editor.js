import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from 'components/common/screen';
import { LockedDraftContainer } from 'containers/locked-draft';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { selectIsDraftLocked } from 'redux-modules/find-editor';
import { discardDraft } from 'redux-modules/find-editor/draft';

/** Replaces the form while its draft is locked, and stays empty while the screen closes. */
export function LockedEditorContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isDraftLocked = useSelector(selectIsDraftLocked);
  const leaveEditor = () => dispatch(discardDraft()).then(() => onClose());
  useHardwareBack(leaveEditor);
  return (
    <Screen title={t('editor.title')} onBack={leaveEditor}>
      {isDraftLocked && <LockedDraftContainer />}
    </Screen>
  );
}
