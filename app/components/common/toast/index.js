import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from 'components/common/text';
import styles from './styles';

/** A transient message above the bottom tray or the map buttons, or at the top. Touches pass through it. */
export function Toast({ text, isAtTop }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.toast,
        isAtTop ? styles.top : styles.bottom,
        { marginTop: insets.top, marginBottom: insets.bottom }
      ]}
    >
      <Text color="surface">{text}</Text>
    </View>
  );
}
