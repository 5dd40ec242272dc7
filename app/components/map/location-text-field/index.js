import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { TextField } from 'components/common/text-field';
import styles from './styles';

/** Takes a message, a link or coordinates. It offers Paste while it is empty, and Clear otherwise. */
export function LocationTextField({ value, error, onChangeText, onSubmitEditing, onPaste }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextField
          label={t('coordinates.fieldLabel')}
          placeholder="53.90123, 27.55678"
          value={value}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.field}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmitEditing}
        />
        {value !== '' && (
          <IconButton icon="backspace-outline" label={t('coordinates.clear')} onPress={() => onChangeText('')} />
        )}
      </View>
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {value === '' && <Button icon="content-paste" label={t('coordinates.paste')} onPress={onPaste} />}
    </View>
  );
}
