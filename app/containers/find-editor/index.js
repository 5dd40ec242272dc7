import { useSelector } from 'react-redux';
import { selectDraft } from 'redux-modules/find-editor';
import { LockedEditorContainer } from './locked-editor';
import { EditorFormContainer } from './editor-form';

/** A lock unmounts the whole form, with its sheets and decoded photos. */
export function FindEditorContainer({ onClose }) {
  const draft = useSelector(selectDraft);
  return draft ? <EditorFormContainer draft={draft} onClose={onClose} /> : <LockedEditorContainer onClose={onClose} />;
}
