import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from 'components/common/section';
import { TextField } from 'components/common/text-field';
import styles from './styles';

/** Weight, date, coordinates and notes. `errors` holds translated messages by field name. */
export function DetailsFields({ draft, errors, onChangeText, onChangeNotes, onCoordinateBlur, onLayout }) {
  const { t } = useTranslation();
  const getFieldProps = field => ({
    label: t(`editor.fields.${field}`),
    value: draft.texts[field],
    error: errors[field],
    onChangeText: text => onChangeText(field, text),
    keyboardType: 'decimal-pad',
    autoComplete: 'off',
    autoCorrect: false,
    maxLength: 200
  });
  const coordinateProps = {
    keyboardType: 'numbers-and-punctuation',
    onBlur: onCoordinateBlur,
    style: styles.pairField
  };
  // The error for `1,2` asks for a unit, and the decimal keypad has no letters.
  const weightKeyboardType = errors.weight && /[.,]/.test(draft.texts.weight) ? 'default' : 'decimal-pad';

  return (
    <Section isPadded onLayout={onLayout}>
      <TextField {...getFieldProps('weight')} keyboardType={weightKeyboardType} />
      <View style={styles.pair}>
        <TextField {...getFieldProps('date')} style={styles.pairField} />
        <TextField {...getFieldProps('time')} style={styles.pairField} />
      </View>
      <View style={styles.pair}>
        <TextField {...getFieldProps('lat')} {...coordinateProps} />
        <TextField {...getFieldProps('lon')} {...coordinateProps} />
      </View>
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
