import { View } from 'react-native';
import { Text } from 'components/common/text';
import styles from './styles';

/** Shows `body` as a message bubble, with its first line large enough to read out over the phone. */
export function MessagePreview({ body }) {
  const [coordinatesLine, ...otherLines] = body.split('\n');
  return (
    <View style={styles.bubble}>
      <Text variant="strong" selectable>
        {coordinatesLine}
      </Text>
      <Text variant="caption" color="secondaryText" selectable>
        {otherLines.join('\n')}
      </Text>
    </View>
  );
}
