import { useTranslation } from 'react-i18next';
import { Section } from 'components/common/section';
import { TextField } from 'components/common/text-field';
import styles from './styles';

/** Weight and notes. `errors` holds translated messages by field name. */
export function DetailsFields({ draft, errors, onChangeWeight, onChangeNotes, onLayout }) {
  const { t } = useTranslation();
  return (
    <Section isPadded onLayout={onLayout}>
      <TextField
        label={t('editor.fields.weight')}
        value={draft.texts.weight}
        error={errors.weight}
        // The error for `1,2` asks for a unit, and the decimal keypad has no letters.
        keyboardType={errors.weight && /[.,]/.test(draft.texts.weight) ? 'default' : 'decimal-pad'}
        autoComplete="off"
        autoCorrect={false}
        maxLength={200}
        onChangeText={onChangeWeight}
      />
      <TextField
        multiline
        label={t('editor.fields.notes')}
        value={draft.notes}
        error={errors.notes}
        contentStyle={styles.notes}
        onChangeText={onChangeNotes}
      />
    </Section>
  );
}
