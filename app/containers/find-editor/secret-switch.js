import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Section } from 'components/common/section';
import { SwitchRow } from 'components/common/switch-row';
import { editDraft } from 'redux-modules/find-editor/draft';
import { selectIsProtected } from 'redux-modules/secrets';
import { requireProtection } from 'redux-modules/secrets/setup-screens';

/** Switching on while protection is off leads into the set-up; cancelling that leaves the switch off. */
export function SecretSwitchContainer({ isSecret }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isProtected = useSelector(selectIsProtected);
  const changeSecret = async isRequested =>
    dispatch(editDraft({ isSecret: isRequested && (await dispatch(requireProtection())) }));
  return (
    <Section>
      <SwitchRow
        icon="lock-outline"
        title={t('editor.secret')}
        subtitle={isSecret && !isProtected && t('editor.secretUnprotected')}
        value={isSecret}
        onChange={changeSecret}
      />
    </Section>
  );
}
