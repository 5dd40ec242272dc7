import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Text } from 'components/common/text';
import { MAX_FONT_SCALE } from 'config/theme';
import styles from './styles';

/** An input with its `label` above and its `error` or `hint` below. */
export function TextField({ label, error, hint, style, ...props }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // iOS scrolls only the innermost scroll view to the caret, which would leave the field under the keyboard.
        scrollEnabled={!props.multiline}
        style={styles.input}
        outlineStyle={styles.outline}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
