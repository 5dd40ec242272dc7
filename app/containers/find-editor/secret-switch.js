import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Section } from 'components/common/section';
import { SwitchRow } from 'components/common/switch-row';
import { selectEditor } from 'redux-modules/find-editor';
import { editDraft } from 'redux-modules/find-editor/draft';
import { selectIsProtected } from 'redux-modules/secrets';
import { requireProtection } from 'redux-modules/secrets/setup-screens';

/** Switching on while protection is off leads into the set-up; cancelling that leaves the switch off. */
export function SecretSwitchContainer({ isSecret }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isProtected = useSelector(selectIsProtected);
  const { isSaving } = useSelector(selectEditor);

  async function changeSecret(isRequested) {
    if (!isRequested || (await dispatch(requireProtection()))) {
      dispatch(editDraft({ isSecret: isRequested }));
    }
  }

  return (
    <Section>
      <SwitchRow
        icon="lock-outline"
        title={t('editor.secret')}
        subtitle={isSecret && !isProtected && t('editor.secretUnprotected')}
        value={isSecret}
        disabled={isSaving}
        onChange={changeSecret}
      />
    </Section>
  );
}
