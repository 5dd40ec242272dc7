import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from 'components/common/screen';
import { DraftCoverContainer } from 'containers/draft-cover';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { selectEditor } from 'redux-modules/find-editor';
import { discardDraft } from 'redux-modules/find-editor/draft';

/** Replaces the form while its draft is covered, and stays empty while the screen closes. */
export function EditorCoverContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isCovered } = useSelector(selectEditor);
  const leaveEditor = () => dispatch(discardDraft()).then(() => onClose());
  useHardwareBack(leaveEditor);
  return (
    <Screen title={t('editor.title')} onBack={leaveEditor}>
      {isCovered && <DraftCoverContainer />}
    </Screen>
  );
}
